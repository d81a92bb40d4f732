import { rm } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';
import { listenOnLoopback } from '../../../dev/exchangeServer/listenOnLoopback';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

/** Builds the preview for production and serves it. Returns `{ origin, close }`. */
export async function servePreviewBuild() {
  // One directory for each process lets two runs overlap.
  const outDir = path.join(PROJECT_DIRECTORY, `build/preview-${process.pid}`);
  const { build } = await import('vite');
  await build({
    root: path.join(PROJECT_DIRECTORY, 'dev/preview'),
    logLevel: 'error',
    build: { outDir, emptyOutDir: true },
  });
  const server = await listenOnLoopback(express().use(express.static(outDir)));

  return {
    origin: server.origin,
    async close() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
