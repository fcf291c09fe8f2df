import { ScenarioListScreen } from './scenario-list-screen';
import { ScenarioScreen } from './scenario-screen';

export const scenarioScreens = { ScenarioList: ScenarioListScreen, Scenario: ScenarioScreen };
