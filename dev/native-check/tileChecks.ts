import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Tileset } from '../../src/services/native/mapSettings';
import {
  findMissingValues,
  listXcodeResources,
  readPngHeader,
  readProjectFile,
  XCODE_PROJECT_PATH,
} from './projectFiles';

const TILE_DIRECTORY = 'assets/map-tiles';
const TILESET_FILE_NAME = 'tileset.json';
const TILESET_PATH = `${TILE_DIRECTORY}/${TILESET_FILE_NAME}`;
const TILE_PATH_PATTERN = /^\d+[/\\]\d+[/\\]\d+\.png$/;
const TILE_SIZE_PIXELS = 256;

function listTilePaths(tileDirectory: string): string[] {
  return readdirSync(tileDirectory, { recursive: true, encoding: 'utf8' })
    .filter(path => path !== TILESET_FILE_NAME && basename(path)[0] !== '.')
    .filter(path => statSync(join(tileDirectory, path)).isFile());
}

function isValidTile(tileDirectory: string, path: string): boolean {
  const header = readPngHeader(join(tileDirectory, path));
  return (
    TILE_PATH_PATTERN.test(path) &&
    header?.width === TILE_SIZE_PIXELS &&
    header.height === TILE_SIZE_PIXELS
  );
}

function findTilesetErrors(tileset: Tileset, tilePaths: string[]): string[] {
  const zoomLevels = [
    ...new Set(tilePaths.map(path => parseInt(path, 10))),
  ].sort((left, right) => left - right);
  if (zoomLevels.join() !== tileset.zoomLevels.join()) {
    return [
      `zoomLevels does not match the tiles: path="${TILESET_PATH}", expected=[${zoomLevels}]`,
    ];
  }
  if (zoomLevels.length > 0 && !tileset.attribution.trim()) {
    return [`attribution is empty: path="${TILESET_PATH}"`];
  }
  return [];
}

export function findTileErrors(rootDirectory: string): string[] {
  const tileDirectory = join(rootDirectory, TILE_DIRECTORY);
  const tilePaths = listTilePaths(tileDirectory);
  const invalidPath = tilePaths.find(path => !isValidTile(tileDirectory, path));
  if (invalidPath) {
    return [
      `Tile is not a ${TILE_SIZE_PIXELS}-pixel PNG named {z}/{x}/{y}.png: path="${invalidPath}"`,
    ];
  }
  return [
    ...findTilesetErrors(
      JSON.parse(readProjectFile(rootDirectory, TILESET_PATH)),
      tilePaths,
    ),
    ...findMissingValues(
      XCODE_PROJECT_PATH,
      [basename(TILE_DIRECTORY)],
      listXcodeResources(rootDirectory),
    ),
  ];
}
