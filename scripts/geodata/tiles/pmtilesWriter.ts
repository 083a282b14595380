import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { range, sort } from 'd3-array';
import Pbf from 'pbf';
import { Compression, type Entry, TileType } from 'pmtiles';

import type { TileSet } from './layerEncoding';
import { MAX_ZOOM, WORLD_BOUNDS } from './tileGrid';

// The `pmtiles` package only reads archives. This module writes version 3 of the format.

const HEADER_SIZE = 127;
const ENTRIES_PER_LEAF = 4096;
const CENTER = { lon: -96, lat: 60, zoom: 2 };

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }) => offset + 1),
  ];
  const writer = new Pbf();
  values.forEach((value) => writer.writeVarint(value));
  return gzipSync(writer.finish());
}

/** Compresses `tiles` in ID order, and stores identical tiles once. */
function packTiles(tiles: TileSet): { entries: Entry[]; contents: Buffer[] } {
  const entries: Entry[] = [];
  const contents: Buffer[] = [];
  const rangesByHash = new Map<string, { offset: number; length: number }>();
  let offset = 0;
  for (const [tileId, tile] of sort(tiles, ([id]) => id)) {
    const hash = createHash('sha256').update(tile).digest('hex');
    let byteRange = rangesByHash.get(hash);
    if (!byteRange) {
      const content = gzipSync(tile, { level: 9 });
      byteRange = { offset, length: content.length };
      rangesByHash.set(hash, byteRange);
      contents.push(content);
      offset += content.length;
    }
    entries.push({ tileId, runLength: 1, ...byteRange });
  }
  return { entries, contents };
}

function encodeDirectories(entries: Entry[]): { root: Buffer; leaves: Buffer } {
  const rootEntries: Entry[] = [];
  let leaves = Buffer.alloc(0);
  for (const start of range(0, entries.length, ENTRIES_PER_LEAF)) {
    const leaf = encodeDirectory(entries.slice(start, start + ENTRIES_PER_LEAF));
    const { tileId } = entries[start];
    // A run length of 0 marks an entry that points to a leaf directory.
    rootEntries.push({ tileId, runLength: 0, offset: leaves.length, length: leaf.length });
    leaves = Buffer.concat([leaves, leaf]);
  }
  return { root: encodeDirectory(rootEntries), leaves };
}

function encodeHeader(sections: Buffer[], entryCount: number, contentCount: number): Buffer {
  const header = Buffer.alloc(HEADER_SIZE);
  let cursor = header.write('PMTiles\x03');
  let sectionOffset = HEADER_SIZE;
  for (const { length } of sections) {
    cursor = header.writeBigUInt64LE(BigInt(sectionOffset), cursor);
    cursor = header.writeBigUInt64LE(BigInt(length), cursor);
    sectionOffset += length;
  }
  const counts = { addressedTileCount: entryCount, entryCount, contentCount };
  for (const count of Object.values(counts)) {
    cursor = header.writeBigUInt64LE(BigInt(count), cursor);
  }
  const flags = {
    isClustered: 1,
    directoryCompression: Compression.Gzip,
    tileCompression: Compression.Gzip,
    tileType: TileType.Mvt,
    minZoom: 0,
    maxZoom: MAX_ZOOM,
  };
  for (const flag of Object.values(flags)) {
    cursor = header.writeUInt8(flag, cursor);
  }
  for (const degrees of WORLD_BOUNDS) {
    cursor = header.writeInt32LE(degrees * 1e7, cursor);
  }
  cursor = header.writeUInt8(CENTER.zoom, cursor);
  cursor = header.writeInt32LE(CENTER.lon * 1e7, cursor);
  header.writeInt32LE(CENTER.lat * 1e7, cursor);
  return header;
}

export function encodeArchive(tiles: TileSet, metadata: object): Buffer {
  const { entries, contents } = packTiles(tiles);
  const { root, leaves } = encodeDirectories(entries);
  const sections = [root, gzipSync(JSON.stringify(metadata)), leaves, Buffer.concat(contents)];
  return Buffer.concat([encodeHeader(sections, entries.length, contents.length), ...sections]);
}
