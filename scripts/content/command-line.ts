import path from 'node:path';
import { parseArgs } from 'node:util';

import { BUNDLED_CONTENT_DIRECTORY, type Content } from './load-content';
import { formatCount, formatProblem } from './report';

export interface CommandArguments {
  directory: string;
  project: string | undefined;
}

function parseArguments(): CommandArguments {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length > 1) {
    throw new Error(`Expected at most one directory, received ${positionals.join(', ')}.`);
  }
  // npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
  const directory = path.resolve(
    process.env.INIT_CWD ?? '',
    positionals[0] ?? BUNDLED_CONTENT_DIRECTORY,
  );
  return { directory, project: values.project };
}

/** Runs `command` with `[directory] [--project <id>]`. A failure is printed and exits with 1. */
export async function runCommand(
  command: (commandArguments: CommandArguments) => Promise<void>,
): Promise<void> {
  try {
    await command(parseArguments());
  } catch (error) {
    // Exits once the message is flushed, since a pending Firestore request would keep Node running.
    process.stderr.write(`${error instanceof Error ? error.message : error}\n`, () =>
      process.exit(1),
    );
  }
}

export function printSummary(content: Content): void {
  for (const warning of content.warnings) console.warn(`Warning: ${formatProblem(warning)}`);
  const counts = [
    formatCount(content.words.length, 'word'),
    formatCount(content.wordBooks.length, 'word book'),
    formatCount(content.exercises.length, 'exercise'),
    formatCount(content.writingTasks.length, 'writing task'),
    formatCount(content.scenarios.length, 'scenario'),
    formatCount(content.topicCardSets.length, 'topic card set'),
  ];
  console.log(`Valid: ${counts.join(', ')}.`);
}

export function printCoverage({ coverage }: Content): void {
  const { tokenCount, resolvedCount, unresolved } = coverage;
  if (tokenCount === 0) return;
  const percentage = ((resolvedCount / tokenCount) * 100).toFixed(2);
  console.log(`${percentage}% of ${formatCount(tokenCount, 'word')} in the texts resolve, names aside.`);
  if (unresolved.length === 0) return;

  const tokens = unresolved
    .map(({ token, count }) => `${token} (${count})`);
  console.log(`No dictionary entry for ${formatCount(unresolved.length, 'word')}: ${tokens.join(', ')}`);
}
