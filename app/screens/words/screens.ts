import { AddWordsScreen } from './add-words-screen';
import { BookListScreen } from './book-list-screen';
import { BookScreen } from './book-screen';
import { CheckInScreen } from './check-in-screen';
import { DrillListScreen } from './drill-list-screen';
import { DrillScreen } from './drill-screen';
import { KnownWordsScreen } from './known-words-screen';
import { MyWordsScreen } from './my-words-screen';
import { UnitScreen } from './unit-screen';
import { WordStudyScreen } from './word-study-screen';

export const wordScreens = {
  WordStudy: WordStudyScreen,
  CheckIn: CheckInScreen,
  BookList: BookListScreen,
  Book: BookScreen,
  Unit: UnitScreen,
  MyWords: MyWordsScreen,
  AddWords: AddWordsScreen,
  KnownWords: KnownWordsScreen,
  DrillList: DrillListScreen,
  Drill: DrillScreen,
};
