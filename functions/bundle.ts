import { buildSync } from 'esbuild';

import { createBundleOptions } from './bundle-options';

buildSync(createBundleOptions(__dirname, 'src/index.ts'));
