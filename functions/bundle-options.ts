import type { BuildOptions } from 'esbuild';
import path from 'node:path';

import { dependencies } from './package.json';

/**
 * Returns the esbuild options that bundle `entryPoint` into `lib/index.js` of `packageDirectory`.
 * The deployment installs the packages of `functions/package.json`; all else is inlined.
 */
export function createBundleOptions(packageDirectory: string, entryPoint: string): BuildOptions {
  return {
    entryPoints: [path.join(packageDirectory, entryPoint)],
    outfile: path.join(packageDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
