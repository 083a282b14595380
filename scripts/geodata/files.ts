import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const GENERATOR_DIRECTORY = import.meta.dirname;
const PROJECT_DIRECTORY = path.join(GENERATOR_DIRECTORY, '../..');

export const BOUNDARY_PATH = path.join(PROJECT_DIRECTORY, 'core/data/canada-boundary.json');
export const COMMUNITIES_PATH = path.join(PROJECT_DIRECTORY, 'core/data/communities.json');
export const TOWNS_PATH = path.join(PROJECT_DIRECTORY, 'core/data/towns.json');
export const ARCHIVE_PATH = path.join(PROJECT_DIRECTORY, 'assets/map/basemap.pmtiles');
export const GLYPH_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/map/glyphs');
export const CACHE_DIRECTORY = path.join(GENERATOR_DIRECTORY, '.cache');

/** Resolves a data file in an input package. Several of them do not export their data files. */
export function getPackagePath(relativePath: string): string {
  return path.join(GENERATOR_DIRECTORY, 'node_modules', relativePath);
}

/** Reads a pinned input or an output of this generator. The content is not validated. */
export function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function writeOutput(filePath: string, content: string | Uint8Array): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
  console.log(`${path.relative(PROJECT_DIRECTORY, filePath)}: ${Buffer.byteLength(content)} bytes`);
}

/** Writes a JSON array with one element per line, so that a rebuild gives a readable diff. */
export function writeJsonRows(filePath: string, rows: readonly unknown[]): void {
  writeOutput(filePath, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
}
