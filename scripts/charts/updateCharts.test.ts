import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';

import { ARCHIVE_FILE_NAME } from './chartPaths';
import { listCells } from './source/encArchive';
import { findStateArchive } from './source/findStateArchive';
import { updateCharts } from './updateCharts';

const CATALOG_RECORD = ['CD0000000001US5ZZ01M\\US5ZZ01M.000', '', 'V01X01', 'BIN1', '2', '3', '4'];
const STATE_ARCHIVE = zipSync({
  'ENC_ROOT/CATALOG.031': strToU8(CATALOG_RECORD.join('\x1f')),
  'ENC_ROOT/US5ZZ01M/US5ZZ01M.000': strToU8('This is not an ISO 8211 file.'),
});

let directory;
let server;
let handleRequest;
let options;

async function writeLocalArchive(bytes) {
  await mkdir(options.encDirectory);
  await writeFile(path.join(options.encDirectory, 'ZZ_ENCs.zip'), bytes);
}

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'charts-'));
  handleRequest = jest.fn((_, response) => response.end(STATE_ARCHIVE));
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  options = {
    encDirectory: path.join(directory, 'enc'),
    baseUrl: `http://127.0.0.1:${server.address().port}/ENCs/`,
    cacheDirectory: path.join(directory, 'cache'),
    outputDirectory: directory,
    log: jest.fn(),
    awaitTasks: (_, tasks) => Promise.all(tasks),
  };
});

afterEach(async () => {
  server.close();
  await rm(directory, { recursive: true });
});

describe('finding the source', () => {
  it('downloads a state archive when the local directory does not exist', async () => {
    const archivePath = await findStateArchive('ZZ', options);

    expect(handleRequest.mock.calls[0][0].url).toBe('/ENCs/ZZ_ENCs.zip');
    expect(await listCells(archivePath)).toMatchObject([
      { name: 'US5ZZ01M', bounds: { south: 1, west: 2, north: 3, east: 4 } },
    ]);
  });

  it('reuses a recent download', async () => {
    await findStateArchive('ZZ', options);
    await findStateArchive('ZZ', options);

    expect(handleRequest).toHaveBeenCalledTimes(1);
  });

  it('names a state that the local directory lacks, without downloading it', async () => {
    await writeLocalArchive(STATE_ARCHIVE);

    await expect(findStateArchive('YY', options)).rejects.toThrow('YY_ENCs.zip does not exist');
    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('reports a refused download with its address and status', async () => {
    handleRequest.mockImplementation((_, response) => response.writeHead(404).end());

    await expect(findStateArchive('ZZ', options)).rejects.toThrow(
      '/ENCs/ZZ_ENCs.zip failed: HTTP status 404',
    );
  });

  it('reports in one line that there is no source when the server is unreachable', async () => {
    server.close();

    await expect(updateCharts(null, options)).rejects.toThrow(
      /^No chart source: .*ECONNREFUSED.*$/,
    );
  });

  it('does not cache a truncated download', async () => {
    handleRequest.mockImplementation((_, response) => response.end(STATE_ARCHIVE.slice(0, 100)));

    await expect(findStateArchive('ZZ', options)).rejects.toThrow('ZZ_ENCs.zip');
    expect(await readdir(path.join(options.cacheDirectory, 'downloads'))).toEqual([]);
  });
});

describe.each([
  ['a truncated archive', STATE_ARCHIVE.slice(0, 100), /Cannot read the archive .*ZZ_ENCs.zip/],
  ['an unreadable cell', STATE_ARCHIVE, /Cannot read the cell US5ZZ01M in .*ZZ_ENCs.zip/],
])('building from %s', (_, bytes, expectedMessage) => {
  it('names it and leaves the previous output intact', async () => {
    const archivePath = path.join(options.outputDirectory, ARCHIVE_FILE_NAME);
    await writeFile(archivePath, 'previous chart');
    await writeLocalArchive(bytes);

    await expect(updateCharts(['ZZ'], options)).rejects.toThrow(expectedMessage);
    expect(await readFile(archivePath, 'utf8')).toBe('previous chart');
  });
});
