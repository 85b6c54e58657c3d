import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { FeatureCollection, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import { build } from 'vite';

import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import { runMain } from '../runMain';
import { cutCoastline } from './cutCoastline';

const VIEWER_DIRECTORY = path.join(ROOT_DIRECTORY, 'viewer');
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
    configFile: false,
    root: VIEWER_DIRECTORY,
    base: './',
    logLevel: 'error',
    define: { __DEV__: 'false', global: 'globalThis' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
    },
    oxc: { jsx: { runtime: 'automatic' } },
    build: {
      outDir: OUTPUT_DIRECTORY,
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        input: path.join(VIEWER_DIRECTORY, 'main.tsx'),
        // `public/index.html` refers to the output by these names.
        output: { entryFileNames: '[name].js', assetFileNames: '[name][extname]' },
      },
    },
  });
}

runMain(async () => {
  await bundlePage();
  writeCoastline();
});
