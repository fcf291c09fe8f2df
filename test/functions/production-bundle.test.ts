import { buildSync } from 'esbuild';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { createBundleOptions } from '@/functions/bundle-options';

const PACKAGE_DIRECTORY = path.join(__dirname, '../../functions');

const bundle = buildSync({
  ...createBundleOptions(PACKAGE_DIRECTORY, 'src/index.ts'),
  metafile: true,
  write: false,
});

/** Loads the bundle, with no configuration, in a new process, and then runs `script` there. */
function runAfterBundle(script: string) {
  return spawnSync(process.execPath, ['-'], {
    cwd: PACKAGE_DIRECTORY,
    input: `${bundle.outputFiles[0].text}\n${script}`,
    env: { GCLOUD_PROJECT: 'demo-bundle', METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });
}

it('holds no module from dev/ or test/', () => {
  const inputs = Object.keys(bundle.metafile.inputs);

  expect(inputs.filter((input) => /^(dev|test)\//.test(input))).toEqual([]);
});

it('declares its functions and their secrets without any configuration', () => {
  const { stdout } = runAfterBundle(`
    const entries = Object.entries(module.exports).map(([name, value]) => [name, value.__endpoint]);
    console.log(JSON.stringify(Object.fromEntries(entries)));
  `);

  expect(JSON.parse(stdout)).toMatchObject({
    requestCode: {
      callableTrigger: {},
      secretEnvironmentVariables: expect.arrayContaining([{ key: 'SIGN_IN_SECRET' }]),
    },
    appStoreNotification: { httpsTrigger: {} },
    closeExpiredOrders: { scheduleTrigger: { schedule: 'every 1 minutes' } },
  });
});

it('names the missing configuration at the first request', () => {
  const { stdout, stderr } = runAfterBundle(
    'module.exports.appStoreNotification({ headers: {}, header() {} }, { status: () => ({ send() {} }) });',
  );

  expect(stdout + stderr).toContain('Invalid functions configuration: SIGN_IN_SECRET is missing');
});
