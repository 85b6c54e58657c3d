import { launchImageLibrary } from 'react-native-image-picker';

import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibrary);

beforeEach(() => {
  launchPicker.mockResolvedValue({ assets: [{ base64: '/9j/4A==' }] });
});

it('returns the picked image as base64', async () => {
  expect(await nativePhotoPicker.pickPhoto(800)).toBe('/9j/4A==');
});

it('limits both sides to maxSidePx', async () => {
  await nativePhotoPicker.pickPhoto(800);

  expect(launchPicker.mock.lastCall[0]).toMatchObject({ maxWidth: 800, maxHeight: 800 });
});

it('returns null on cancel', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });

  expect(await nativePhotoPicker.pickPhoto(800)).toBeNull();
});

it('rejects when the library resolves with an error code', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(nativePhotoPicker.pickPhoto(800)).rejects.toThrow('Unsupported file type');
});
