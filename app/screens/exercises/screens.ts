import { DownloadsScreen } from './downloads-screen';
import { ListeningListScreen, ReadingListScreen } from './exercise-list-screen';
import { ExerciseScreen, MistakeRetryScreen } from './exercise-screen';
import { MistakesScreen } from './mistakes-screen';

export const exerciseScreens = {
  ListeningList: ListeningListScreen,
  ReadingList: ReadingListScreen,
  Exercise: ExerciseScreen,
  Mistakes: MistakesScreen,
  MistakeRetry: MistakeRetryScreen,
  Downloads: DownloadsScreen,
};
