import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** The chart is named after its checksum, by which the app detects a change after an update. */
export async function writeAndroidAssets(chartPath: string, assetDirectory: string): Promise<void> {
  const chartDirectory = path.join(assetDirectory, 'charts');
  await rm(chartDirectory, { recursive: true, force: true });
  if (existsSync(chartPath)) {
    const hash = createHash('sha256');
    await pipeline(createReadStream(chartPath), hash);
    await cp(chartPath, path.join(chartDirectory, `${hash.digest('hex')}.pmtiles`));
  }
}
