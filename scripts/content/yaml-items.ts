import path from 'node:path';

import { isNode, LineCounter, parseDocument, type Document } from 'yaml';
import type { z } from 'zod';

import { describeIssue } from './field-schemas';
import { BYTES_PER_MB, listSourceFiles, readSourceText, type Source } from './source-files';

/** The limit keeps an item within Firestore's 1 MiB for a document. */
const YAML_FORMAT = { maxByteCount: 0.5 * BYTES_PER_MB, encodingName: 'UTF-8' };

/** Common mistakes that the parser reports only as "Implicit keys need to be on a single line". */
const SYNTAX_HINTS = [
  { pattern: /^```/, message: 'remove the Markdown code fence' },
  { pattern: /^[\s-]*\w+(?:：|:\S)/, message: 'follow the field name with an ASCII colon and a space' },
];

/** One YAML file that matches its schema. */
export interface SourceItem<T> {
  /** The file name without its extension, from which the item's id derives. */
  name: string;
  /** The path relative to the content directory. */
  file: string;
  fields: T;
  reportError: (fieldPath: PropertyKey[], message: string) => void;
}

function formatFieldPath(fieldPath: PropertyKey[]): string {
  return fieldPath
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .replace(/^\./, '');
}

/** Returns the offset of the value at `fieldPath`, or of its nearest ancestor that exists. */
function findOffset(document: Document, fieldPath: PropertyKey[]): number {
  const node = document.getIn(fieldPath, true);
  if (isNode(node) && node.range) return node.range[0];
  return fieldPath.length === 0 ? 0 : findOffset(document, fieldPath.slice(0, -1));
}

function readYamlItem<T>(source: Source, file: string, schema: z.ZodType<T>): SourceItem<T> | null {
  const text = readSourceText(source, file, YAML_FORMAT);
  if (text === null) return null;

  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });
  const reportAtOffset = (offset: number, field: string, message: string): void => {
    const location = `line ${Math.max(1, lineCounter.linePos(offset).line)}`;
    source.report.errors.push({ file, location, field, message });
  };
  const reportError = (fieldPath: PropertyKey[], message: string): void =>
    reportAtOffset(findOffset(document, fieldPath), formatFieldPath(fieldPath), message);

  // The errors after the first are usually its consequences.
  const [syntaxError] = document.errors;
  if (syntaxError) {
    const [offset] = syntaxError.pos;
    const line = text.split('\n')[lineCounter.linePos(offset).line - 1] ?? '';
    const cause = SYNTAX_HINTS.find(({ pattern }) => pattern.test(line))?.message;
    reportAtOffset(offset, '', `invalid YAML: ${cause ?? syntaxError.message}`);
    return null;
  }

  let value: unknown;
  try {
    value = document.toJS();
  } catch (error) {
    // The yaml package throws a ReferenceError for an unresolved or excessive alias.
    if (!(error instanceof ReferenceError)) throw error;
    reportError([], `invalid YAML: ${error.message}; quote a value that starts with "*"`);
    return null;
  }

  const result = schema.safeParse(value, { error: describeIssue });
  for (const issue of result.error?.issues ?? []) {
    if (issue.code === 'unrecognized_keys') {
      issue.keys.forEach((key) => reportError([...issue.path, key], 'unknown field'));
    } else {
      reportError(issue.path, issue.message);
    }
  }
  const name = path.parse(file).name.normalize('NFC');
  return result.success ? { name, file, fields: result.data, reportError } : null;
}

/** Returns the items of `subdirectory` that match `schema`, and reports the others. */
export function readYamlItems<T>(
  source: Source,
  subdirectory: string,
  schema: z.ZodType<T>,
): SourceItem<T>[] {
  const itemsByName = new Map<string, SourceItem<T>>();
  for (const file of listSourceFiles(source, subdirectory, ['.yaml', '.yml'])) {
    const item = readYamlItem(source, file, schema);
    if (!item) continue;
    const namesake = itemsByName.get(item.name);
    if (namesake) item.reportError([], `has the same id as ${namesake.file}; rename one file`);
    itemsByName.set(item.name, item);
  }
  return [...itemsByName.values()];
}
