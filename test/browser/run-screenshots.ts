import { runTool } from '@/dev/run-tool';
import { runWithStack } from '@/dev/run-with-stack';

runWithStack(() =>
  runTool('playwright', ['test', '--project=zh-Hans', '--project=en', ...process.argv.slice(2)]),
);
