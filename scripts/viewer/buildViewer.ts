import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';
import type { FeatureCollection, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';

import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { runMain } from '../runMain';
import { cutCoastline } from './cutCoastline';

const OUTPUT_DIRECTORY = path.join(GENERATED_DIRECTORY, 'viewer');

/** Natural Earth's land at 1:10,000,000. */
function readLandPolygons(): MultiPolygon['coordinates'] {
  const topology = JSON.parse(readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8'));
  const { features } = feature(topology, 'land') as unknown as FeatureCollection<MultiPolygon>;
  return features.flatMap(({ geometry }) => geometry.coordinates);
}

function writeCoastline(): void {
  for (const [tilePath, tile] of cutCoastline(readLandPolygons())) {
    const filePath = path.join(OUTPUT_DIRECTORY, tilePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, JSON.stringify(tile));
  }
}

/** The page shares the app's symbols and common components, through react-native-web. */
async function bundlePage(): Promise<void> {
  await build({
    absWorkingDir: path.join(ROOT_DIRECTORY, 'viewer'),
    entryPoints: ['index.html', 'favicon.svg', 'main.tsx'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    jsx: 'automatic',
    target: 'es2022',
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    define: { __DEV__: 'false', global: 'globalThis' },
    // Leaflet's stylesheet names images for controls that the page does not use.
    loader: { '.html': 'copy', '.svg': 'copy', '.ttf': 'file', '.png': 'empty' },
    logLevel: 'error',
  });
}

runMain(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await bundlePage();
  writeCoastline();
});
