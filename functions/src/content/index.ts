import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';

import { serveExerciseAudio, type ContentDependencies } from './exercise-audio';

/** A request holds a whole recording, of up to 30 MB, in memory twice. */
const AUDIO_OPTIONS = { cors: true, memory: '1GiB', concurrency: 12 } as const;

export function createContentFunctions(dependencies: ContentDependencies): {
  exerciseAudio: HttpsFunction;
} {
  return {
    exerciseAudio: onRequest(AUDIO_OPTIONS, (request, response) =>
      serveExerciseAudio(dependencies, request, response),
    ),
  };
}
