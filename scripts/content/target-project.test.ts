import { getTargetProject } from './target-project';

const EMULATOR = { FIRESTORE_EMULATOR_HOST: '127.0.0.1:8080' };

it.each([
  ['option', { GCLOUD_PROJECT: 'variable' }, 'option'],
  [undefined, { GCLOUD_PROJECT: 'variable', ...EMULATOR }, 'variable'],
  [undefined, EMULATOR, 'demo-oriole'],
])('chooses from --project %s and %j the project %s', (option, environment, expectedId) => {
  expect(getTargetProject(option, environment).projectId).toBe(expectedId);
});

it('refuses when nothing names a project', () => {
  expect(() => getTargetProject(undefined, {})).toThrow('pass --project <id>');
});

it('refuses a demo project without an emulator', () => {
  expect(() => getTargetProject('demo-oriole', {})).toThrow('set FIRESTORE_EMULATOR_HOST');
});
