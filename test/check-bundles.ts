import { build } from 'esbuild';
import { readFileSync } from 'node:fs';

import { exportNativeBundles } from './support/native-bundles';

import { createBundleOptions } from '@/functions/bundle-options';

const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench)\/|\.test\.tsx?$/;

function checkSources(bundleName: string, entrySource: string, sources: string[]): void {
  // Proves that the paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.includes(entrySource)) throw new Error(`${bundleName} does not list ${entrySource}`);
  const forbiddenSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundleName} contains development code: ${forbiddenSources.join(', ')}`);
  }
  console.log(`${bundleName}: ${sources.length} sources, none from dev/ or test/`);
}

async function checkBundles(): Promise<void> {
  for (const [platform, bundlePath] of Object.entries(
    await exportNativeBundles(['android', 'ios']),
  )) {
    checkSources(
      platform,
      '/index.ts',
      JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources,
    );
  }
  const { metafile } = await build({
    ...createBundleOptions('functions', 'src/index.ts'),
    metafile: true,
  });
  checkSources('functions', 'functions/src/index.ts', Object.keys(metafile.inputs));
}

checkBundles().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
