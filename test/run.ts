import { runTool } from '@/dev/run-tool';
import { runWithStack } from '@/dev/run-with-stack';

const FIXTURE_DIRECTORIES = ['test/fixtures/second-book', 'test/fixtures/past-papers'];

runWithStack(async () => {
  for (const directory of FIXTURE_DIRECTORIES)
    await runTool('tsx', ['scripts/publish-content.ts', directory]);

  // Arguments select Jest tests, as in `npm test -- sync`; the browser tests are then skipped.
  const jestArguments = process.argv.slice(2);
  await runTool('jest', jestArguments);
  if (jestArguments.length === 0) await runTool('playwright', ['test', '--project=e2e']);
});
