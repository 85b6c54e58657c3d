import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';

import { clearFileSystem } from '../../../tests/support/nativeFileSystem';
import { createNativeSharing } from './nativeSharing';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../tests/support/nativeFileSystem'));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const sharing = createNativeSharing();

/** Returns the path of the file that the share sheet received. */
async function shareTrack(service, fileName) {
  await service.shareFile({ fileName, mimeType: 'application/gpx+xml', text: '<gpx>Bahía</gpx>' });
  return fileURLToPath(jest.mocked(Share.open).mock.lastCall[0].url);
}

afterAll(clearFileSystem);

it('shares a file that holds the text as UTF-8', async () => {
  expect(readFileSync(await shareTrack(sharing, 'trip.gpx'), 'utf8')).toBe('<gpx>Bahía</gpx>');
});

it('replaces path and URL separators in the file name', async () => {
  expect(await shareTrack(sharing, 'Trip 6/1 #2.gpx')).toMatch(/\/exports\/Trip-6-1-2\.gpx$/);
});

it('deletes exported files at the next launch', async () => {
  const firstPath = await shareTrack(sharing, 'first.gpx');

  await shareTrack(createNativeSharing(), 'second.gpx');

  expect(existsSync(firstPath)).toBe(false);
});

it('shares text without treating a dismissal as a failure', async () => {
  await sharing.shareText('Join my crew');

  expect(Share.open).toHaveBeenLastCalledWith({ message: 'Join my crew', failOnCancel: false });
});

it('copies text to the clipboard', () => {
  sharing.copyText('K7M2QX');

  expect(Clipboard.setString).toHaveBeenCalledWith('K7M2QX');
});
