import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  moveFile,
  read,
  readDirAssets,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';

import type { ChartStorage } from '../chartStorage';
import { emptyDirectory } from './emptyDirectory';

/**
 * An Android asset cannot be read in ranges, so it is copied to a file once. The build names the
 * asset after its checksum, so an app update with another chart replaces the copy.
 */
async function extractAndroidArchive(): Promise<string> {
  const [asset] = await readDirAssets('charts');
  if (asset === undefined) {
    throw new Error('Asset directory "charts" is empty. Run `npm run charts:build` and rebuild.');
  }
  const chartDirectory = `${DocumentDirectoryPath}/charts`;
  const archivePath = `${chartDirectory}/${asset.name}`;
  if (!(await exists(archivePath))) {
    await emptyDirectory(chartDirectory);
    // An interrupted copy must not be mistaken for the archive.
    const partialPath = `${archivePath}.partial`;
    await copyFileAssets(asset.path, partialPath);
    await moveFile(partialPath, archivePath);
  }
  return archivePath;
}

async function locateArchive(): Promise<string> {
  return Platform.OS === 'ios' ? `${MainBundlePath}/sternlight.pmtiles` : extractAndroidArchive();
}

export function createNativeChartStorage(): ChartStorage {
  let archivePath: Promise<string> | null = null;
  return {
    async readRange(offset, length) {
      archivePath ??= locateArchive().catch(error => {
        // The next read tries again, for example after the user has freed storage.
        archivePath = null;
        throw error;
      });
      const base64 = await read(await archivePath, length, offset, 'base64');
      return toByteArray(base64).buffer as ArrayBuffer;
    },
  };
}
