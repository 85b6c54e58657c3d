// Gradle and Xcode run this in every build: it validates .env and adds the chart to the app.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';

import { ARCHIVE_FILE_NAME, CHART_DIRECTORY } from '../charts/chartPaths';
import { ROOT_DIRECTORY } from '../paths';
import { writeAndroidAssets } from './androidAssets';
import { findInlineComments, findSettingErrors, type BuildSettings } from './buildSettings';
import { createPlistEntries, writeIosResources } from './iosResources';

const SETTINGS_PATH = path.join(ROOT_DIRECTORY, '.env');
const CHART_ARCHIVE_PATH = path.join(CHART_DIRECTORY, ARCHIVE_FILE_NAME);

const argumentsSchema = z.tuple([
  z.enum(['android', 'ios']),
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'release'])),
  z.string(),
]);

async function main(): Promise<void> {
  const [platform, buildType, outputDirectory] = argumentsSchema.parse(process.argv.slice(2));
  const settingsText = existsSync(SETTINGS_PATH) ? readFileSync(SETTINGS_PATH, 'utf8') : '';
  const settings = parseEnv(settingsText) as BuildSettings;

  const errors = [
    ...findInlineComments(settingsText),
    ...findSettingErrors(settings, platform, buildType),
  ];
  if (buildType === 'release' && !existsSync(CHART_ARCHIVE_PATH)) {
    errors.push(`${CHART_ARCHIVE_PATH} does not exist; run \`npm run charts:build\``);
  }
  if (errors.length > 0) {
    // Xcode lists lines with this prefix as build errors.
    errors.forEach(message => console.error(`error: ${message}. See docs/deployment.md.`));
    process.exit(1);
  }

  if (platform === 'android') {
    await writeAndroidAssets(CHART_ARCHIVE_PATH, outputDirectory);
  } else {
    writeIosResources(CHART_ARCHIVE_PATH, createPlistEntries(settings, buildType), outputDirectory);
  }
}

void main();
