import { isUtf8 } from 'node:buffer';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { RECORDING_MEDIA_TYPES } from '@/domain/recording';

import type { Report } from './report';

export const BYTES_PER_MB = 1_000_000;

/** Hidden files, and the lock and thumbnail files of Office and Windows. */
const SYSTEM_FILE_PATTERN = /^(?:\.|~\$|thumbs\.db$|desktop\.ini$)/i;

/** A content directory, and the report that collects the findings about it. */
export interface Source {
  directory: string;
  report: Report;
}

export function getExtension(file: string): string {
  return path.extname(file).toLowerCase();
}

export function listVisibleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => !SYSTEM_FILE_PATTERN.test(name))
    .sort();
}

/** Lists the files in `subdirectory` with one of `extensions`, relative to the content directory. */
export function listSourceFiles(
  source: Source,
  subdirectory: string,
  extensions: string[],
): string[] {
  const directory = path.join(source.directory, subdirectory);
  if (!existsSync(directory)) return [];

  const files: string[] = [];
  for (const name of listVisibleNames(directory)) {
    const file = `${subdirectory}/${name}`;
    if (extensions.includes(getExtension(name))) {
      files.push(file);
    } else if (!RECORDING_MEDIA_TYPES.has(getExtension(name))) {
      const message = `ignored; expected a ${extensions.join(' or ')} file`;
      source.report.warnings.push({ file, message });
    }
  }
  return files;
}

/** Returns the bytes of the file at `filePath`, or the reason why it is not accepted. */
export function readLimitedFile(
  filePath: string,
  maxByteCount: number,
): { bytes: Buffer } | { message: string } {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) return { message: `no such file: ${filePath}` };
  if (stats.size > maxByteCount) {
    const sizeMb = (stats.size / BYTES_PER_MB).toFixed(1);
    return { message: `the file is ${sizeMb} MB; the limit is ${maxByteCount / BYTES_PER_MB} MB` };
  }
  return { bytes: readFileSync(filePath) };
}

/** Drops a BOM, unifies line endings, and replaces the no-break spaces of copied text. */
function decodeText(bytes: Buffer): string {
  return new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').replaceAll('\u00a0', ' ');
}

/** Returns the text of a UTF-8 `file`. Reports any other file and returns null. */
export function readSourceText(
  source: Source,
  file: string,
  format: { maxByteCount: number; encodingName: string },
): string | null {
  const result = readLimitedFile(path.join(source.directory, file), format.maxByteCount);
  if ('bytes' in result && isUtf8(result.bytes)) return decodeText(result.bytes);

  const message =
    'message' in result
      ? result.message
      : `the file is not UTF-8 text; save it as ${format.encodingName}`;
  source.report.errors.push({ file, message });
  return null;
}
