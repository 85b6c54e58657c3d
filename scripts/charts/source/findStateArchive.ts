import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { ReadableStream } from 'node:stream/web';

import { describeError } from '../describeError';
import { listCells } from './encArchive';

/** Limits the wait for the response headers. The body of a large state takes minutes. */
const RESPONSE_TIMEOUT_MS = 10_000;

/** NOAA publishes new archives weekly. */
const MAX_DOWNLOAD_AGE_MS = 7 * 24 * 60 * 60 * 1000;

export interface SourceOptions {
  /** Holds `<STATE>_ENCs.zip` files. When it does not exist, they are downloaded. */
  encDirectory: string;
  /** Null forbids downloads. */
  baseUrl: string | null;
  cacheDirectory: string;
  log(message: string): void;
}

async function downloadArchive(
  url: string,
  outputPath: string,
  log: SourceOptions['log'],
): Promise<void> {
  const temporaryPath = `${outputPath}.partial`;
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`no response within ${RESPONSE_TIMEOUT_MS} ms`)),
    RESPONSE_TIMEOUT_MS,
  );
  try {
    const response = await fetch(url, { signal: controller.signal }).finally(() =>
      clearTimeout(timer),
    );
    if (!response.ok || !response.body) {
      throw new Error(`HTTP status ${response.status}`);
    }
    log(`Downloading ${url}`);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await pipeline(response.body as ReadableStream, createWriteStream(temporaryPath));
    // A response that is not an archive, such as a Wi-Fi sign-in page, must not enter the cache.
    await listCells(temporaryPath);
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Returns the path of a state's archive: the local one, a recent download, or a new download. */
export async function findStateArchive(state: string, options: SourceOptions): Promise<string> {
  const fileName = `${state}_ENCs.zip`;
  if (existsSync(options.encDirectory) || options.baseUrl === null) {
    const localPath = path.join(options.encDirectory, fileName);
    if (!existsSync(localPath)) {
      throw new Error(`No chart source: ${localPath} does not exist`);
    }
    return localPath;
  }

  const downloadPath = path.join(options.cacheDirectory, 'downloads', fileName);
  const downloadedAt = existsSync(downloadPath) ? (await stat(downloadPath)).mtimeMs : 0;
  if (Date.now() - downloadedAt > MAX_DOWNLOAD_AGE_MS) {
    const url = `${options.baseUrl.replace(/\/$/, '')}/${fileName}`;
    try {
      await downloadArchive(url, downloadPath, options.log);
    } catch (error) {
      throw new Error(
        `No chart source: ${options.encDirectory} does not exist, and downloading ${url} failed: ${describeError(error)}`,
      );
    }
  }
  return downloadPath;
}
