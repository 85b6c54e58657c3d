import { exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';

/** Leaves an empty directory at `directoryPath`, whether or not one existed. */
export async function emptyDirectory(directoryPath: string): Promise<void> {
  if (await exists(directoryPath)) {
    await unlink(directoryPath);
  }
  await mkdir(directoryPath);
}
