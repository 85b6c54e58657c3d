import type { ChartStorage } from '../../../src/services/chartStorage';

const ARCHIVE_URL = '/sternlight.pmtiles';
const HTTP_PARTIAL_CONTENT = 206;

/** Reads the chart archive from the preview's own server, in place of the app bundle. */
export const httpChartStorage: ChartStorage = {
  async readRange(offset, length) {
    const range = `bytes=${offset}-${offset + length - 1}`;
    // Chromium serializes cacheable requests for one URL.
    const response = await fetch(ARCHIVE_URL, { headers: { Range: range }, cache: 'no-store' });
    if (response.status !== HTTP_PARTIAL_CONTENT) {
      throw new Error(`GET ${ARCHIVE_URL} with range ${range} returned status ${response.status}`);
    }
    return response.arrayBuffer();
  },
};
