/// <reference types="gdal3.js" />
/// <reference path="./gdalNode.d.ts" />
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';

import { invert } from 'es-toolkit';
import initGdalJs from 'gdal3.js/node';

import { describeError } from '../describeError';
import { extractCell } from './encArchive';
import type { CellSource } from './encArchive';
import { OBJECT_CLASS_CODES } from './s57';
import type { S57Cell } from './s57';

const OBJECT_CLASSES_BY_CODE = invert(OBJECT_CLASS_CODES);

/** GDAL reports a damaged record on stderr and continues, which would omit features. */
const gdalErrors: string[] = [];

function loadGdal(): Promise<Gdal> {
  const packageDirectory = path.dirname(require.resolve('gdal3.js'));
  return initGdalJs({
    path: path.relative(process.cwd(), packageDirectory),
    errorHandler: message => {
      if (message.startsWith('ERROR')) {
        gdalErrors.push(message);
      }
    },
  });
}

/** Returns one GeoJSON feature a line, with the updates applied. The first line is `DSID`. */
async function convertToGeoJson(basePath: string): Promise<Uint8Array> {
  const gdal = await loadGdal();
  gdalErrors.length = 0;
  const [dataset] = (await gdal.open(basePath)).datasets;
  try {
    const { layers } = dataset.info as { layers: Layer[] };
    const layerNames = layers.map(({ name }) => name).filter(name => name in OBJECT_CLASS_CODES);
    const output = await gdal.ogr2ogr(dataset, ['-f', 'GeoJSONSeq', 'DSID', ...layerNames], 'cell');
    if (gdalErrors.length > 0) {
      throw new Error(gdalErrors[0]);
    }
    return await gdal.getFileBytes(output);
  } finally {
    await gdal.close(dataset);
  }
}

async function convertCell(source: CellSource, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  const directory = await mkdtemp(`${outputPath}-`);
  try {
    await extractCell(source, directory);
    const geoJson = await convertToGeoJson(path.join(directory, `${source.name}.000`));
    const temporaryPath = path.join(directory, 'converted');
    await writeFile(temporaryPath, gzipSync(geoJson, { level: 1 }));
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

function parseCell(geoJsonLines: string, source: CellSource): S57Cell {
  const [{ properties: dataset }, ...features] = geoJsonLines
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  // GDAL stops without an error at an update that it cannot open.
  const lastUpdate = Math.max(...source.entryNames.map(name => Number(name.slice(-3))));
  if (Number(dataset.DSID_UPDN) < lastUpdate) {
    throw new Error(
      `update ${Number(dataset.DSID_UPDN) + 1} of ${lastUpdate} is missing or damaged`,
    );
  }
  return {
    scale: dataset.DSPM_CSCL,
    issuedAt: Date.parse(dataset.DSID_ISDT.replace(/(\d{4})(\d\d)(\d\d)/, '$1-$2-$3T12:00:00Z')),
    isCancelled: dataset.DSID_EDTN === '0',
    features: features
      .filter(({ geometry }) => geometry !== null)
      .map(({ properties, geometry }) => ({
        objectClass: OBJECT_CLASSES_BY_CODE[properties.OBJL as keyof typeof OBJECT_CLASSES_BY_CODE],
        attributes: properties,
        geometry,
      })),
  };
}

/** Reads a cell with its updates. The slow conversion by GDAL is kept in `cacheDirectory`. */
export async function readCell(source: CellSource, cacheDirectory: string): Promise<S57Cell> {
  const cacheKey = createHash('sha1')
    .update(JSON.stringify([source.checksum, OBJECT_CLASS_CODES]))
    .digest('hex');
  const cachePath = path.join(cacheDirectory, 'cells', `${source.name}-${cacheKey}.geojsonl.gz`);
  try {
    if (!existsSync(cachePath)) {
      await convertCell(source, cachePath);
    }
    return parseCell(gunzipSync(await readFile(cachePath)).toString(), source);
  } catch (error) {
    throw new Error(
      `Cannot read the cell ${source.name} in ${source.archivePath}: ${describeError(error)}`,
    );
  }
}
