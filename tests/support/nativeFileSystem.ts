// The functions of react-native-fs that the app calls, backed by a temporary directory.
import { existsSync, mkdtempSync } from 'node:fs';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

const ROOT_PATH = mkdtempSync(path.join(os.tmpdir(), 'sternlight-device-'));

/** Holds the iOS app's resources and the Android app's assets. */
export const MainBundlePath = `${ROOT_PATH}/bundle`;
export const DocumentDirectoryPath = `${ROOT_PATH}/files`;
export const CachesDirectoryPath = `${ROOT_PATH}/cache`;

export const exists = async (filePath: string) => existsSync(filePath);
export const mkdir = (directoryPath: string) => fs.mkdir(directoryPath, { recursive: true });
export const unlink = (filePath: string) => fs.rm(filePath, { recursive: true });
export const moveFile = fs.rename;
export const writeFile = fs.writeFile;
export const copyFileAssets = jest.fn((assetPath: string, destinationPath: string) =>
  fs.copyFile(`${MainBundlePath}/${assetPath}`, destinationPath),
);

export async function read(filePath: string, length: number, position: number, encoding: 'base64') {
  return (await fs.readFile(filePath)).toString(encoding, position, position + length);
}

export async function readDirAssets(directory: string) {
  const directoryPath = `${MainBundlePath}/${directory}`;
  const names = existsSync(directoryPath) ? await fs.readdir(directoryPath) : [];
  return names.map(name => ({ name, path: `${directory}/${name}` }));
}

export function clearFileSystem() {
  return fs.rm(ROOT_PATH, { recursive: true, force: true });
}
