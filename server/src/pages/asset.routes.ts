import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));
const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/quicksand'),
);

export function createAssetRouter(): Router {
  return Router()
    .use('/quicksand', express.static(FONT_DIRECTORY, { maxAge: '30d', redirect: false }))
    .use(express.static(PUBLIC_DIRECTORY, { redirect: false }));
}
