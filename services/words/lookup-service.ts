import type { Word } from '@/domain/content/word';
import { findWordInSentence, listBaseForms } from '@/domain/inflection';
import { normalizeSearchText } from '@/domain/text';
import { listLookupForms, rankEntries, type TextSpan } from '@/domain/tokens';

import type { SqlReader } from '../database/database';
import { selectWords } from './word-cards';

/** Returns the entries that each of `terms` may be a form of, best first, with one query. */
export async function lookUpTerms(reader: SqlReader, terms: string[]): Promise<Word[][]> {
  const formsByTerm = terms.map(listLookupForms);
  const rows = await reader.getAll<{ form: string; data: string }>(
    `SELECT value AS form, data FROM json_each($forms) JOIN words ON searchHeadword = value
     UNION
     SELECT form, data FROM json_each($forms)
       JOIN irregularForms ON form = value JOIN words ON words.id = wordId`,
    { $forms: JSON.stringify([...new Set(formsByTerm.flat())]) },
  );
  const dataByForm = new Map<string, string[]>();
  for (const { form, data } of rows) dataByForm.set(form, [...(dataByForm.get(form) ?? []), data]);

  return terms.map((term, index) => {
    const candidates = new Set(formsByTerm[index]?.flatMap((form) => dataByForm.get(form) ?? []));
    return rankEntries(
      term,
      [...candidates].map((data): Word => JSON.parse(data)),
    );
  });
}

/** Returns the multi-word entries that contain one of `forms` as a word. */
function listPhrases(reader: SqlReader, forms: string[]): Promise<Word[]> {
  return selectWords(
    reader,
    `words INDEXED BY wordsByHeadword WHERE instr(searchHeadword, ' ') AND EXISTS (
       SELECT 1 FROM json_each(?) WHERE instr(' ' || searchHeadword || ' ', ' ' || value || ' '))`,
    [JSON.stringify(forms)],
  );
}

/**
 * Returns the entries for `token`, best first, followed by the phrases that it is part of in
 * `sentence`. The offsets of `token` are relative to `sentence`.
 */
export async function lookUpToken(
  reader: SqlReader,
  token: TextSpan,
  sentence: string,
): Promise<Word[]> {
  const [words = []] = await lookUpTerms(reader, [token.text]);
  const phrases = await listPhrases(reader, [
    ...listBaseForms(token.text),
    ...words.map(({ headword }) => normalizeSearchText(headword)),
  ]);
  const enclosingPhrases = phrases.filter((phrase) => {
    const range = findWordInSentence(sentence, phrase);
    const isListed = words.some(({ id }) => id === phrase.id);
    return !isListed && range !== null && range.start <= token.start && token.end <= range.end;
  });
  return [...words, ...enclosingPhrases];
}
