import { execSync } from 'node:child_process';
import { cpSync, existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import functionsPackage from '../../functions/package.json';
import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from '../paths';

const ASSET_DIRECTORY_NAMES = ['charts', 'gazetteer', 'viewer'];

/** Bundles `entryPath` and its assets into `outputDirectory`. Both are relative to the root. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  for (const script of ['gazetteer:build', 'viewer:build']) {
    execSync(`npm run --silent ${script}`, { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
  }

  const assetsDirectory = path.join(ROOT_DIRECTORY, outputDirectory, 'assets');
  rmSync(assetsDirectory, { recursive: true, force: true });
  for (const name of ASSET_DIRECTORY_NAMES) {
    const sourceDirectory = path.join(GENERATED_DIRECTORY, name);
    // The chart is optional: search and the viewer work without one.
    if (existsSync(sourceDirectory)) {
      cpSync(sourceDirectory, path.join(assetsDirectory, name), { recursive: true });
    }
  }

  await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(functionsPackage.dependencies),
  });
}
