import { StudyPlanScreen } from './study-plan-screen';

export const planScreens = { StudyPlan: StudyPlanScreen };
