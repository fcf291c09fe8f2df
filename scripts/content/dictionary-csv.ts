import Papa from 'papaparse';
import { z } from 'zod';

import type { Word } from '@/domain/content/word';

import {
  createTextSchema,
  describeIssue,
  headwordSchema,
  httpsUrlSchema,
  labelSchema,
} from './field-schemas';
import { createWordId } from './ids';
import type { Report } from './report';
import { BYTES_PER_MB, listSourceFiles, readSourceText, type Source } from './source-files';

const CSV_FORMAT = { maxByteCount: 20 * BYTES_PER_MB, encodingName: 'CSV UTF-8' };
const DELIMITERS = [',', ';', '\t'];
/** The header may follow a title, but must be within this many rows of the top. */
const MAX_HEADER_ROW = 20;

const sentenceSchema = createTextSchema(500);
/** Chinese text in one of these columns shows that the row's cells are shifted. */
const latinTextSchema = labelSchema.regex(/^\P{Script=Han}*$/u, {
  error: ({ input }) => `must not contain Chinese, received "${input}"; check the row's columns`,
});
const phoneticSchema = latinTextSchema.overwrite((text) =>
  text.replace(/^[/[]\s*([^/[\]]*?)\s*[/\]]$/, '$1'),
);

/** An empty cell is passed as an absent field. */
const rowSchema = z.object({
  headword: headwordSchema,
  phoneticUs: phoneticSchema.optional(),
  phoneticUk: phoneticSchema.optional(),
  pos: createTextSchema(40).default(''),
  meaningZh: sentenceSchema.regex(/\p{Script=Han}/u, {
    error: ({ input }) => `must contain Chinese, received "${input}"`,
  }),
  example: sentenceSchema.default(''),
  exampleZh: sentenceSchema.default(''),
  inflections: latinTextSchema.default(''),
  audioUrlUs: httpsUrlSchema.optional(),
  audioUrlUk: httpsUrlSchema.optional(),
});

const COLUMNS = rowSchema.keyof().options;
type Column = (typeof COLUMNS)[number];
const REQUIRED_COLUMNS: Column[] = ['headword', 'meaningZh'];

interface DictionaryRow {
  file: string;
  location: string;
  word: Word;
}

function matchColumn(cell: string): Column | undefined {
  const name = cell.toLowerCase().replace(/[\s_-]/g, '');
  return COLUMNS.find((column) => column.toLowerCase() === name);
}

function isHeaderRow(cells: string[]): boolean {
  return cells.some((cell) => matchColumn(cell) === 'headword');
}

/** Parses `csv` with the delimiter that yields a header row, or returns null when none does. */
function parseTable(csv: string): Papa.ParseResult<string[]> | null {
  const delimiter = DELIMITERS.find((candidate) =>
    Papa.parse<string[]>(csv, { delimiter: candidate, preview: MAX_HEADER_ROW }).data.some(
      isHeaderRow,
    ),
  );
  return delimiter ? Papa.parse<string[]>(csv, { delimiter }) : null;
}

/** Reports the header's missing, repeated and unknown columns. Returns whether rows can be read. */
function checkHeader(report: Report, file: string, location: string, header: string[]): boolean {
  for (const cell of header.filter((name) => name.trim() !== '' && !matchColumn(name))) {
    const message = `unknown column, ignored; expected one of ${COLUMNS.join(', ')}`;
    report.warnings.push({ file, location, field: cell.trim(), message });
  }
  const errors = COLUMNS.flatMap((field) => {
    const columnCount = header.filter((cell) => matchColumn(cell) === field).length;
    if (columnCount > 1) return { field, message: 'the header repeats this column' };
    const isMissing = columnCount === 0 && REQUIRED_COLUMNS.includes(field);
    return isMissing ? { field, message: 'the header lacks this column' } : [];
  });
  report.errors.push(...errors.map((error) => ({ file, location, ...error })));
  return errors.length === 0;
}

function createWord(row: z.infer<typeof rowSchema>): Word {
  const { phoneticUs, phoneticUk, inflections, ...fields } = row;
  return {
    id: createWordId(row.headword),
    ...fields,
    phoneticUs: phoneticUs ?? phoneticUk ?? '',
    phoneticUk: phoneticUk ?? phoneticUs ?? '',
    inflections: inflections
      .split(/[;；,，]/)
      .map((form) => form.trim())
      .filter(Boolean),
  };
}

function readDictionaryFile(source: Source, file: string): DictionaryRow[] {
  const { report } = source;
  const text = readSourceText(source, file, CSV_FORMAT);
  if (text === null) return [];
  const table = parseTable(text);
  const headerIndex = table?.data.findIndex(isHeaderRow) ?? -1;
  const header = table?.data[headerIndex];
  if (!table || !header) {
    const message = `no header in the first ${MAX_HEADER_ROW} rows; expected ${COLUMNS.join(',')}`;
    report.errors.push({ file, message });
    return [];
  }
  if (!checkHeader(report, file, `row ${headerIndex + 1}`, header)) return [];

  const columns = header.map(matchColumn);
  const quoteErrorIndexes = new Set(table.errors.map((error) => error.row));
  return table.data.flatMap((rawCells, index) => {
    const cells = rawCells.map((cell) => cell.replace(/\s+/g, ' ').trim());
    const location = `row ${index + 1}`;
    if (index <= headerIndex || !cells.some(Boolean) || isRepeatedHeader(cells)) return [];

    const surplusCell = cells.find((cell, cellIndex) => cell && !header[cellIndex]?.trim());
    if (quoteErrorIndexes.has(index) || surplusCell) {
      const message = quoteErrorIndexes.has(index)
        ? 'a quoted cell is not closed properly; double each quotation mark inside it'
        : `cell "${surplusCell}" has no column; quote a cell that contains the delimiter`;
      report.errors.push({ file, location, message });
      return [];
    }

    const fields = columns.flatMap((column, cellIndex) =>
      column && cells[cellIndex] ? [[column, cells[cellIndex]]] : [],
    );
    const result = rowSchema.safeParse(Object.fromEntries(fields), { error: describeIssue });
    for (const { path, message } of result.error?.issues ?? []) {
      report.errors.push({ file, location, field: path.join('.'), message });
    }
    return result.success ? { file, location, word: createWord(result.data) } : [];
  });
}

/** Tables that are pasted together keep their headers. */
function isRepeatedHeader(cells: string[]): boolean {
  return REQUIRED_COLUMNS.every((column) => cells.some((cell) => matchColumn(cell) === column));
}

/** Returns the valid entries of `dictionary/`, and reports the others. */
export function readDictionary(source: Source): Word[] {
  const rowsByHeadword = new Map<string, DictionaryRow>();
  for (const file of listSourceFiles(source, 'dictionary', ['.csv', '.tsv'])) {
    for (const row of readDictionaryFile(source, file)) {
      const { headword } = row.word;
      const firstRow = rowsByHeadword.get(headword);
      if (firstRow) {
        const message = `"${headword}" is already defined in ${firstRow.file}, ${firstRow.location}`;
        source.report.errors.push({ file, location: row.location, field: 'headword', message });
      } else {
        rowsByHeadword.set(headword, row);
      }
    }
  }
  return [...rowsByHeadword.values()].map((row) => row.word);
}
