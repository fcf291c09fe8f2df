import { WritingListScreen } from './writing-list-screen';
import { WritingTaskScreen } from './writing-task-screen';

export const writingScreens = { WritingList: WritingListScreen, WritingTask: WritingTaskScreen };
