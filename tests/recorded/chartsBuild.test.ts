import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { unzipSync, zipSync } from 'fflate';

import { ENC_DIRECTORY, PLACES_FILE_NAME } from '../../scripts/charts/chartPaths';
import { updateCharts } from '../../scripts/charts/updateCharts';

const BUILD_TIMEOUT_MS = 600_000;

let directory;
let options;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'charts-'));
  options = {
    encDirectory: ENC_DIRECTORY,
    baseUrl: null,
    cacheDirectory: path.join(directory, 'cache'),
    outputDirectory: path.join(directory, 'charts'),
    log: jest.fn(),
    awaitTasks: (_, tasks) => Promise.all(tasks),
  };
  await updateCharts(['IL'], options);
}, BUILD_TIMEOUT_MS);

afterAll(() => rm(directory, { recursive: true }));

it('lists the places of a whole state', async () => {
  const places = JSON.parse(
    await readFile(path.join(options.outputDirectory, PLACES_FILE_NAME), 'utf8'),
  );

  expect(places).toContainEqual(expect.objectContaining({ name: 'Chicago', kind: 'town' }));
});

it('keeps the chart of a state when a later build names no region', async () => {
  await updateCharts(null, options);

  expect(options.log).toHaveBeenLastCalledWith('The chart of IL is up to date.');
});

it.each([
  ['base file', '.000'],
  ['update', '.001'],
])('names a cell whose %s is truncated', async (_, extension) => {
  const entries = unzipSync(await readFile(path.join(ENC_DIRECTORY, 'IL_ENCs.zip')));
  const entryName = Object.keys(entries).find(name => name.endsWith(extension));
  entries[entryName] = entries[entryName].slice(0, entries[entryName].length / 2);
  const encDirectory = path.join(directory, `enc${extension}`);
  await mkdir(encDirectory);
  await writeFile(path.join(encDirectory, 'IL_ENCs.zip'), zipSync(entries, { level: 0 }));

  await expect(updateCharts(['IL'], { ...options, encDirectory })).rejects.toThrow(
    `Cannot read the cell ${path.basename(entryName, extension)}`,
  );
});
