import { runTool } from '@/dev/run-tool';
import { runWithStack } from '@/dev/run-with-stack';

import { publishFixture } from './support/fixtures';

runWithStack(async () => {
  await publishFixture('second-book');
  await publishFixture('past-papers');

  // Arguments select Jest tests, as in `npm test -- sync`; the browser tests are then skipped.
  const jestArguments = process.argv.slice(2);
  await runTool('jest', jestArguments);
  if (jestArguments.length === 0) await runTool('playwright', ['test', '--project=e2e']);
});
