import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './content/command-line';
import { listeningSourceSchema } from './content/exercise-schemas';
import {
  createSpeechScript,
  getGeneratedPaths,
  hasOwnRecording,
  readCurrentTimings,
} from './content/generated-audio';
import { openSource } from './content/load-content';
import { ContentError, formatCount } from './content/report';
import { synthesizeRecording } from './content/synthesize-recording';
import { readYamlItems } from './content/yaml-items';

void runCommand(async ({ directory }) => {
  const source = openSource(directory);
  const items = readYamlItems(source, 'listening', listeningSourceSchema).filter(
    ({ fields }) => !hasOwnRecording(fields) && fields.transcript.length > 0,
  );
  if (source.report.errors.length > 0) throw new ContentError(source.report);

  let generatedCount = 0;
  for (const { name, fields } of items) {
    const script = createSpeechScript(fields);
    if (readCurrentTimings(directory, name, script)) continue;

    const { audioPath, timingsPath } = getGeneratedPaths(directory, name);
    mkdirSync(path.dirname(audioPath), { recursive: true });
    const timings = synthesizeRecording(script, audioPath);
    writeFileSync(timingsPath, `${JSON.stringify(timings)}\n`);
    console.log(`${name}: ${timings.durationSec} s`);
    generatedCount += 1;
  }
  const unchangedCount = items.length - generatedCount;
  console.log(
    `Generated ${formatCount(generatedCount, 'recording')}; ${unchangedCount} unchanged.`,
  );
});
