/** A finding about one source file. `location` is `row 12` in a CSV file and `line 12` in YAML. */
export interface Problem {
  file: string;
  location?: string;
  field?: string;
  message: string;
}

/** Collects the findings of one run. Errors stop a publish; warnings do not. */
export interface Report {
  errors: Problem[];
  warnings: Problem[];
}

export function createReport(): Report {
  return { errors: [], warnings: [] };
}

export function formatProblem({ file, location, field, message }: Problem): string {
  return `${[file, location, field].filter(Boolean).join(', ')}: ${message}`;
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Thrown for a content directory that is invalid. The message lists every finding. */
export class ContentError extends Error {
  constructor(report: Report) {
    super(
      [
        ...report.warnings.map((warning) => `Warning: ${formatProblem(warning)}`),
        ...report.errors.map(formatProblem),
        `Found ${formatCount(report.errors.length, 'error')}.`,
      ].join('\n'),
    );
    this.name = 'ContentError';
  }
}
