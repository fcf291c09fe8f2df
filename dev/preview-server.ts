import express from 'express';
import { once } from 'node:events';
import path from 'node:path';

import { EXPO_PORT, LOOPBACK_HOST } from './emulator-config';
import { REPOSITORY_DIRECTORY } from './processes';
import { runTool } from './run-tool';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dist/preview');

/** Builds the browser preview in production mode. */
export function buildPreview(): Promise<void> {
  return runTool('expo', ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev']);
}

/** Serves the built preview, and returns a function that stops serving. */
export async function servePreview(): Promise<() => void> {
  const server = express().use(express.static(PREVIEW_DIRECTORY)).listen(EXPO_PORT, LOOPBACK_HOST);
  await once(server, 'listening');
  return () => server.close();
}
