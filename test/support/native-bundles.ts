import { readFileSync } from 'node:fs';

import { runTool } from '@/dev/run-tool';

const OUTPUT_DIRECTORY = 'dist/native';

/** Exports the production app as Hermes bytecode, and returns each platform's bundle path. */
export async function exportNativeBundles(platforms: string[]): Promise<Record<string, string>> {
  for (const name of ['API_KEY', 'PROJECT_ID', 'APP_ID']) {
    process.env[`EXPO_PUBLIC_FIREBASE_${name}`] ??= 'placeholder';
  }
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  await runTool('expo', [
    'export',
    ...platformArguments,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);

  const { fileMetadata } = JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
  return Object.fromEntries(
    platforms.map((platform) => [platform, `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`]),
  );
}
