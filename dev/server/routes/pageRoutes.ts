import { resolve } from 'node:path';

import { build } from 'esbuild';
import express, { Router } from 'express';

import type { PageConfig } from '../../controls/pageConfig';

const SOURCE_DIRECTORY = resolve(import.meta.dirname, '../../page');
const OUTPUT_DIRECTORY = resolve(import.meta.dirname, '../../../build/dev-page');

/** Serves the dev page, which is bundled again at each load. */
export function createPageRoutes(config: PageConfig): Router {
  const router = Router();
  router.get('/', async (_request, response) => {
    await build({
      entryPoints: [resolve(SOURCE_DIRECTORY, 'main.tsx')],
      outdir: OUTPUT_DIRECTORY,
      bundle: true,
      format: 'esm',
      jsx: 'automatic',
      loader: { '.ttf': 'file', '.png': 'file' },
    });
    response.sendFile('index.html', { root: SOURCE_DIRECTORY });
  });
  router.get('/config', (_request, response) => {
    response.json(config);
  });
  router.use(express.static(OUTPUT_DIRECTORY));
  return router;
}
