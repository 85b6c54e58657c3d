import { readdir } from 'node:fs/promises';

import { writeAndroidAssets } from '../../../scripts/native/androidAssets';
import {
  clearFileSystem,
  copyFileAssets,
  DocumentDirectoryPath,
  MainBundlePath,
  mkdir,
  writeFile,
} from '../../../tests/support/nativeFileSystem';
import { setPlatform } from '../../../tests/support/nativePlatform';
import { createNativeChartStorage } from './nativeChartStorage';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../tests/support/nativeFileSystem'));

/** Writes the chart where each platform's build puts it. */
async function installChart(content) {
  const chartPath = `${MainBundlePath}/sternlight.pmtiles`;
  await mkdir(MainBundlePath);
  await writeFile(chartPath, content);
  await writeAndroidAssets(chartPath, MainBundlePath);
}

async function readText(storage, offset = 0, length = 100) {
  return Buffer.from(await storage.readRange(offset, length)).toString();
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});
afterEach(clearFileSystem);

it.each(['android', 'ios'] as const)('reads a range of the archive on %s', async os => {
  setPlatform(os);
  await installChart('0123456789');

  expect(await readText(createNativeChartStorage(), 2, 5)).toBe('23456');
});

it('returns fewer bytes at the end of the archive', async () => {
  await installChart('0123456789');

  expect(await readText(createNativeChartStorage(), 8, 100)).toBe('89');
});

it('extracts the Android asset once for concurrent reads and later launches', async () => {
  await installChart('chart');
  const storage = createNativeChartStorage();

  await Promise.all([readText(storage), readText(storage)]);
  await readText(createNativeChartStorage());

  expect(copyFileAssets).toHaveBeenCalledTimes(1);
});

describe('after an app update with another chart of the same size', () => {
  beforeEach(async () => {
    await installChart('old chart');
    await readText(createNativeChartStorage());
    await installChart('new chart');
  });

  it('reads the new chart', async () => {
    expect(await readText(createNativeChartStorage())).toBe('new chart');
  });

  it('deletes the previous copy', async () => {
    await readText(createNativeChartStorage());

    expect(await readdir(`${DocumentDirectoryPath}/charts`)).toHaveLength(1);
  });
});

it('extracts again after an interrupted copy', async () => {
  await installChart('whole chart');
  copyFileAssets.mockImplementationOnce(async (_assetPath, destinationPath) => {
    await writeFile(destinationPath, 'who');
    throw new Error('ENOSPC');
  });
  const storage = createNativeChartStorage();
  await expect(readText(storage)).rejects.toThrow('ENOSPC');

  expect(await readText(storage)).toBe('whole chart');
});

it('rejects when no chart is bundled', async () => {
  await expect(readText(createNativeChartStorage())).rejects.toThrow('charts:build');
});
