import { runTool } from '@/dev/run-tool';

/** Publishes `test/fixtures/<name>` to the emulator, beside the bundled content. */
export function publishFixture(name: 'second-book' | 'past-papers'): Promise<void> {
  return runTool('tsx', ['scripts/publish-content.ts', `test/fixtures/${name}`]);
}
