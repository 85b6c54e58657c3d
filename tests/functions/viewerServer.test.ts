import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { range } from 'es-toolkit';
import pMap from 'p-map';

import { MAX_POLLS_PER_MINUTE } from '../../functions/src/shareLinks/viewerServer';
import { NOW } from '../support/builders';
import { setUpServerContext } from '../support/serverContext';
import { LINK_TOKEN } from '../support/shareLinkBuilders';
import { startViewerServer } from '../support/viewerServer';

const context = setUpServerContext();
const assetsDirectory = mkdtempSync(path.join(tmpdir(), 'viewer-assets-'));
let server;

function getPageUrl() {
  return `${server.functionUrl}/${LINK_TOKEN}/live`;
}

/** Resolves `relativeUrl` as the page does. */
function fetchFromPage(relativeUrl, options?) {
  return fetch(new URL(relativeUrl, getPageUrl()), options);
}

beforeAll(async () => {
  cpSync('viewer/public', path.join(assetsDirectory, 'viewer'), { recursive: true });
  mkdirSync(path.join(assetsDirectory, 'charts'));
  writeFileSync(path.join(assetsDirectory, 'charts/sternlight.pmtiles'), '0123456789');
  server = await startViewerServer(context, assetsDirectory);
});

afterAll(() => {
  server.stopServer();
  rmSync(assetsDirectory, { recursive: true });
});

describe.each(['live', 'updates'])('GET %s', relativeUrl => {
  it.each([
    ['cache-control', 'no-store'],
    ['referrer-policy', 'no-referrer'],
    ['x-robots-tag', 'noindex'],
    ['content-security-policy', "default-src 'self'"],
  ])('sets %s to %s', async (name, expected) => {
    const { headers } = await fetchFromPage(relativeUrl);

    expect(headers.get(name)).toContain(expected);
  });
});

it('serves a byte range of the chart', async () => {
  const response = await fetchFromPage('../assets/charts/sternlight.pmtiles', {
    headers: { Range: 'bytes=2-4' },
  });

  expect(await response.text()).toBe('234');
});

it('returns 404 for a missing asset', async () => {
  const response = await fetchFromPage('../assets/charts/missing.pmtiles');

  expect(response.status).toBe(404);
});

it.each(['-1', '1.5', 'text'])('returns 400 for the cursor value %s', async value => {
  const response = await fetchFromPage(`updates?trip=${value}`);

  expect(response.status).toBe(400);
});

it.each(['', '/', '/live/', '/live.', '/li'])(
  'redirects the token followed by "%s" to the page',
  async suffix => {
    const response = await fetch(`${server.functionUrl}/${LINK_TOKEN}${suffix}`);

    expect(response.url).toBe(getPageUrl());
  },
);

describe('at the rate limit of one address', () => {
  const limitedAddress = '203.0.113.1';

  /** The malformed token needs no Firestore read. */
  function pollFrom(addresses) {
    return fetchFromPage('../malformed/updates', { headers: { 'X-Forwarded-For': addresses } });
  }

  beforeAll(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(NOW);
    await pMap(range(MAX_POLLS_PER_MINUTE), () => pollFrom(limitedAddress), { concurrency: 4 });
  });
  afterAll(() => jest.restoreAllMocks());

  it('returns 429 for its next poll', async () => {
    expect((await pollFrom(limitedAddress)).status).toBe(429);
  });

  it('names the delay in Retry-After', async () => {
    expect((await pollFrom(limitedAddress)).headers.get('retry-after')).toBe('60');
  });

  it('answers another address', async () => {
    expect((await pollFrom('203.0.113.2')).status).toBe(200);
  });

  it('counts a client that prepends the address separately', async () => {
    expect((await pollFrom(`${limitedAddress}, 203.0.113.2`)).status).toBe(200);
  });
});
