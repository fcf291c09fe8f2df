import { createWord } from '@/test/support/dictionary';

import { formatWordList, MAX_LIST_LENGTH, parsePastedList } from './pasted-list';

const PHRASES = new Set(['ice cream', 'look after']);

describe('parsePastedList', () => {
  it.each([
    ['lines', 'apple\r\n\r\npear\n'],
    ['commas', 'apple, pear,'],
    ['spaces', 'apple  pear'],
    ['slashes', 'apple / pear'],
    ['Chinese punctuation', 'apple，pear、；。'],
    ['full-width letters', 'ａｐｐｌｅ\u3000ｐｅａｒ'],
    ['zero-width characters', '\ufeffap\u200bple\npear'],
    ['soft hyphens and word joiners', 'ap\u00adple\npe\u2060ar'],
    ['carriage returns alone', '1. apple (苹果\r2) pear'],
    ['numbering', '1. apple\n2）pear'],
    ['numbering on one line', '①apple②pear'],
    ['lettering', 'a. apple\nB) pear'],
    ['bullets', '• apple\n- pear'],
    ['a heading', 'Unit 3 单词表\napple\npear'],
    ['compound headings', 'Module 2 Unit 1\napple\nStarter Unit One\npear\nUnits 2-3'],
    ['trailing meanings', 'apple苹果；苹果树\npear - 梨'],
    ['leading meanings', '苹果 apple 梨 pear'],
    ['parts of speech', 'apple n. 苹果\npear n./adj.梨'],
    ['transcriptions between slashes', 'apple /ˈæpl/ n. 苹果\npear/per/n.梨'],
    ['transcriptions in brackets', 'apple [ˈæpl] 苹果\npear【per】梨'],
    ['bare transcriptions', 'apple ˈæpl 苹果\npear peə 梨'],
    ['notes in brackets', 'apple（复数 apples）\npear (pears)'],
    ['page numbers', 'apple 苹果 P12\npear 梨 p.13'],
    ['Latin letters in a meaning', '1. apple [ˈæpl] n. 苹果；SIM 卡\r\n2. pear [per] n. AA 制'],
    ['two dictionary entries on one line', '1. apple [ˈæpl] n. 苹果 pear [per] n. 梨'],
    ['a numbered entry after a dictionary entry', '1. apple [ˈæpl] n. 苹果 2. pear 梨'],
    ['spreadsheet columns', '1\tapple\tn.\t苹果\n2\tpear\tn.\t梨'],
    ['duplicates', 'apple, pear, apple'],
  ])('reads a list with %s', (_, text) => {
    expect(parsePastedList(text, PHRASES)).toEqual(['apple', 'pear']);
  });

  it.each([
    ['cat/dog/pig', ['cat', 'dog', 'pig']],
    ['apple ice cream pear', ['apple', 'ice cream', 'pear']],
    ['ice creams', ['ice creams']],
    ['look after sb. 照顾某人', ['look after']],
    ['be good at 擅长', ['be good at']],
    ['eat 吃 She eats rice.', ['eat', 'She eats rice']],
    ['T-shirt T恤, o’clock, a.m., café', ['T-shirt', 'o’clock', 'a.m.', 'café']],
    ['T\u2011shirt, o‘clock, let´s', ['T-shirt', "o'clock", "let's"]],
    ['can modal v. 能', ['can']],
    ['unit 单元\npage tension', ['unit', 'page', 'tension']],
    ['art n. 艺术\nthe art. 这个', ['art', 'the']],
    ['I, a, an', ['I', 'a', 'an']],
    ['苹果，梨 123', []],
  ])('reads %j', (text, expectedEntries) => {
    expect(parsePastedList(text, PHRASES)).toEqual(expectedEntries);
  });

  it('truncates a token that fills the whole text', () => {
    expect(parsePastedList('a'.repeat(MAX_LIST_LENGTH), PHRASES)).toEqual(['a'.repeat(80)]);
  });
});

describe('formatWordList', () => {
  it('writes one numbered line for each word and omits empty fields', () => {
    const words = [
      createWord('apple', { phoneticUs: 'ˈæpl', meaningZh: '苹果' }),
      createWord('=SUM(A1)', { pos: '', meaningZh: '求和' }),
    ];

    expect(formatWordList(words, 2001)).toBe('2001. apple [ˈæpl] n. 苹果\n2002. =SUM(A1) 求和');
  });
});
