// Runs the parts of a phone build that need neither Xcode nor the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from '../paths';
import type { NativePlatform } from './buildSettings';
import { findDevelopmentSources } from './releaseSources';

const PLATFORMS: NativePlatform[] = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(GENERATED_DIRECTORY, 'native');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMESC_PATH = path.join(
  MODULES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

/** The generated files that StoreBillingModule.kt and RCTNativeStoreBilling.mm import. */
const CODEGEN_FILE_NAMES: Record<NativePlatform, string> = {
  android: 'NativeStoreBillingSpec.java',
  ios: 'SternlightSpecs.h',
};

/** Returns the standard output. A failure throws an error that includes the standard error. */
function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function checkAutolinking(): void {
  const config = JSON.parse(runCommand('react-native', ['config']));
  const nativePackages = Object.keys(dependencies).filter(name =>
    existsSync(path.join(MODULES_DIRECTORY, name, 'android')),
  );
  for (const platform of PLATFORMS) {
    const unlinked = nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]);
    if (unlinked.length > 0) {
      throw new Error(`Autolinking for ${platform} omits ${unlinked.join(', ')}`);
    }
  }
  console.log(`Autolinking finds ${nativePackages.length} native packages on both platforms`);
}

function checkCodegen(platform: NativePlatform): void {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runCommand('node', [
    path.join(MODULES_DIRECTORY, 'react-native/scripts/generate-codegen-artifacts.js'),
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const fileName = CODEGEN_FILE_NAMES[platform];
  const entries = readdirSync(codegenDirectory, { recursive: true, withFileTypes: true });
  if (!entries.some(({ name }) => name === fileName)) {
    throw new Error(`Codegen for ${platform} wrote no ${fileName} in ${codegenDirectory}`);
  }
  console.log(`Codegen for ${platform} writes ${fileName}`);
}

/** Bundles `entryFile`, compiles it to Hermes bytecode and returns the source map's path. */
function compileBundle(entryFile: string, platform: NativePlatform): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, `${entryFile}.bundle`);
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCommand('react-native', [
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  runCommand(HERMESC_PATH, ['-O0', '-w', '-emit-binary', `-out=${bundlePath}.hbc`, bundlePath]);
  console.log(`${entryFile} compiles with Hermes for ${platform}`);
  return `${bundlePath}.map`;
}

function checkReleaseBundle(platform: NativePlatform): void {
  const sourceMap = JSON.parse(readFileSync(compileBundle('index.js', platform), 'utf8'));
  const errors = findDevelopmentSources(sourceMap, ROOT_DIRECTORY);
  if (errors.length > 0) {
    throw new Error(`Invalid modules in the ${platform} release bundle:\n${errors.join('\n')}`);
  }
  console.log(`The ${platform} release bundle contains no development code`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkReleaseBundle(platform);
}
// The debug entry point adds no platform-specific module, so one platform covers it.
compileBundle('dev/index.ts', 'ios');
