import { createTestRuntime } from '../../tests/support/testRuntime';
import { selectHasUnsentSos, sosStarted } from './slices/sosSlice';
import { selectLatestToast } from './slices/toastSlice';
import { createRuntime } from './store';

jest.mock('../utils/log');

async function storeSosAndFailReads() {
  const { store, services, flushStorage } = await createTestRuntime();
  store.dispatch(sosStarted('public', ''));
  await flushStorage();
  const getItemSpy = jest
    .spyOn(services.storage, 'getItem')
    .mockRejectedValue(new Error('Database is locked'));
  return { services, getItemSpy };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('keeps an unsent SOS when the first reads of a launch fail', async () => {
  const { services, getItemSpy } = await storeSosAndFailReads();

  const launch = createRuntime(services);
  await jest.advanceTimersByTimeAsync(1_000);
  getItemSpy.mockRestore();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(selectHasUnsentSos((await launch).store.getState())).toBe(true);
});

it('keeps an unsent SOS when storage is unreadable throughout a background launch', async () => {
  const { services, getItemSpy } = await storeSosAndFailReads();
  services.device.isForeground.setValue(false);

  const launch = createRuntime(services);
  await jest.advanceTimersByTimeAsync(3_600_000);
  getItemSpy.mockRestore();
  services.device.isForeground.setValue(true);

  expect(selectHasUnsentSos((await launch).store.getState())).toBe(true);
});

it('opens with a warning when storage stays unreadable', async () => {
  const { services } = await storeSosAndFailReads();

  const launch = createRuntime(services);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(selectLatestToast((await launch).store.getState())?.message).toContain(
    'could not be read',
  );
});
