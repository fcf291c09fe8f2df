import { runTool } from '@/dev/run-tool';
import { runWithStack } from '@/dev/run-with-stack';
import { publishFixture } from '@/test/support/fixtures';

runWithStack(async () => {
  // The pictures of filtered lists need a second year.
  await publishFixture('past-papers');
  await runTool('playwright', [
    'test',
    '--project=zh-Hans',
    '--project=en',
    ...process.argv.slice(2),
  ]);
});
