import { listErrors, loadFiles } from './content-directory';

const HEADER = 'headword,phoneticUs,phoneticUk,pos,meaningZh,example,exampleZh,inflections';
const ROW = 'go,ɡoʊ,ɡəʊ,v.,去,"Go, now!",快去！,went;gone';

function readWords(csv: string) {
  return loadFiles({ 'dictionary/a.csv': csv }).words;
}

it.each([
  ['a clean file', `${HEADER}\n${ROW}\n`],
  ['a BOM and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['semicolons', `${HEADER.replaceAll(',', ';')}\ngo;ɡoʊ;ɡəʊ;v.;去;Go, now!;快去！;"went;gone"`],
  ['tabs', `${HEADER.replaceAll(',', '\t')}\ngo\tɡoʊ\tɡəʊ\tv.\t去\tGo, now!\t快去！\twent;gone`],
  ['another header case', `${HEADER.toUpperCase().replace('MEANINGZH', ' Meaning_zh')}\n${ROW}`],
  ['a title and empty rows', `七年级词表; 上册\n\n${HEADER}\n,,,,,,,\n${ROW}\n\n`],
  ['invisible characters', `${HEADER}\n\u200b${ROW.replace(' ', '\u00a0\n')}`],
  ['a repeated header', `${HEADER}\n${ROW}\n${HEADER}`],
  ['empty outer columns', `,${HEADER},\n,${ROW},`],
  ['IPA in slashes and padding', `${HEADER}\n go ,/ɡoʊ/,[ɡəʊ],v.,去,"Go, now!",快去！,went； gone`],
])('reads %s', (_, csv) => {
  expect(readWords(csv)).toEqual([
    {
      id: '6a90d50c-8e3a-5dd4-840c-464ad92fa6f5',
      headword: 'go',
      phoneticUs: 'ɡoʊ',
      phoneticUk: 'ɡəʊ',
      pos: 'v.',
      meaningZh: '去',
      example: 'Go, now!',
      exampleZh: '快去！',
      inflections: ['went', 'gone'],
    },
  ]);
});

it('uses the US phonetic where the UK one is empty', () => {
  expect(readWords(`${HEADER}\ngo,ɡoʊ,,v.,去,,,`)).toMatchObject([{ phoneticUk: 'ɡoʊ' }]);
});

it('keeps headwords that differ in case apart', () => {
  const words = readWords('headword,meaningZh\nChina,中国\nchina,瓷器');

  expect(new Set(words.map((word) => word.id)).size).toBe(2);
});

it('names an unknown column in a warning', () => {
  const { warnings } = loadFiles({ 'dictionary/a.csv': 'headword,meaningZh,exmaple\ngo,去,Go.' });

  expect(warnings).toMatchObject([{ file: 'dictionary/a.csv', field: 'exmaple' }]);
});

it('reports every error with its file, spreadsheet row and field', () => {
  const errors = listErrors({
    'dictionary/a.csv': 'Title\nheadword,meaningZh,audioUrlUs\n\ngo,去,\n,来,\nrun,,run.mp3',
    'dictionary/b.csv': 'headword,meaningZh\ngo,走',
  });

  expect(errors).toEqual([
    'dictionary/a.csv, row 5, headword: is required',
    'dictionary/a.csv, row 6, meaningZh: is required',
    'dictionary/a.csv, row 6, audioUrlUs: must be an https URL, received "run.mp3"',
    'dictionary/b.csv, row 2, headword: "go" is already defined in dictionary/a.csv, row 4',
  ]);
});

it.each([
  ['GBK', Buffer.from('headword,meaningZh\napple,\xc6\xbb\xb9\xfb', 'latin1'), 'save it as CSV UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le'), 'save it as CSV UTF-8'],
  ['lost Chinese', 'headword,meaningZh\napple,??', 'row 2, meaningZh: must contain Chinese'],
  ['markup', 'headword,meaningZh\n<b>go</b>,去', 'row 2, headword: must have only Latin letters'],
  ['a NUL', 'headword,meaningZh\ngo,去\0', 'row 2, meaningZh: contains a control character'],
  ['no header', ROW, 'no header in the first 20 rows'],
  ['a missing column', 'headword,pos\ngo,v.', 'row 1, meaningZh: the header lacks this column'],
  ['a repeated column', `${HEADER},pos\n${ROW}`, 'row 1, pos: the header repeats this column'],
  ['an unclosed quote', `${HEADER}\ngo,,,,去,"Go,,\n${ROW}`, 'row 2: a quoted cell is not closed'],
  ['a surplus cell', `${HEADER}\n${ROW.replaceAll('"', '')}`, 'cell "went;gone" has no column'],
  ['shifted cells', `${HEADER}\ngo,,,,去,Go, now!,快去！,`, 'inflections: must not contain Chinese'],
  ['over 20 MB', Buffer.alloc(21_000_000), 'the file is 21.0 MB; the limit is 20 MB'],
])('rejects a file with %s', (_, csv, expectedMessage) => {
  expect(listErrors({ 'dictionary/a.csv': csv })).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});
