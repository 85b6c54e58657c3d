import { act, fireEvent, screen } from '@testing-library/react-native';

import { syncHazardReportEndpoint } from '../../../domain/alerts/hazardReport';
import { buildFix, NOW } from '../../../tests/support/builders';
import { createRecordingMap } from '../../../tests/support/recordingMap';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { convertToLatLng } from '../../components/map/mapGeometry';
import { fixAccepted } from '../../store/slices/locationSlice';
import { createPendingInputsSelector } from '../../store/slices/commandsSlice';
import { ReportHazardScreen } from './ReportHazardScreen';

jest.mock('../../components/chart/useChartScene', () => ({ useChartScene: () => null }));
jest.mock('../../utils/log');

const OWN_POSITION = { lat: 37.83, lon: -122.43 };
const PICKED_POSITION = { lat: 37.85, lon: -122.45 };
/** About 4 m, which is less than one screen point. */
const LAYOUT_SHIFT_DEG = 0.00004;

const selectPendingHazardInputs = createPendingInputsSelector(syncHazardReportEndpoint);

async function renderReportForm() {
  const runtime = await createTestRuntime({ services: { map: createRecordingMap() } });
  jest.useFakeTimers({ now: NOW });
  runtime.store.dispatch(fixAccepted(buildFix(OWN_POSITION)));
  renderScreen(<ReportHazardScreen navigation={{ goBack: jest.fn() }} />, runtime);
  const layout = { width: 328, height: 200 };
  await act(async () =>
    fireEvent(screen.getByTestId('marine-map'), 'layout', { nativeEvent: { layout } }),
  );
  await act(async () => fireEvent.press(screen.getByText('Shallow water')));
  return {
    /** Returns the coordinates of the queued reports. */
    async sendReport() {
      await act(async () => fireEvent.press(screen.getByLabelText('Send report')));
      return selectPendingHazardInputs(runtime.store.getState()).map(
        ({ hazard }) => hazard.coordinates,
      );
    },
  };
}

function fireMapEvent(eventName, ...eventArguments) {
  return act(async () => fireEvent(screen.getByTestId('map-view'), eventName, ...eventArguments));
}

function pressMap(coordinates) {
  return fireMapEvent('press', { nativeEvent: { coordinate: convertToLatLng(coordinates) } });
}

function startGesture() {
  return fireMapEvent('regionChangeStart', {}, { isGesture: true });
}

function stopCamera(center) {
  const region = { ...convertToLatLng(center), latitudeDelta: 0.02, longitudeDelta: 0.04 };
  return fireMapEvent('regionChangeComplete', region);
}

function matchCoordinates({ lat, lon }) {
  return { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) };
}

afterEach(() => jest.useRealTimers());

it('sends the exact fix after a layout change shifts the camera', async () => {
  const { sendReport } = await renderReportForm();

  await stopCamera({ ...OWN_POSITION, lat: OWN_POSITION.lat + LAYOUT_SHIFT_DEG });

  expect(await sendReport()).toEqual([OWN_POSITION]);
});

it('sends a pressed position before the camera reaches it', async () => {
  const { sendReport } = await renderReportForm();

  await pressMap(PICKED_POSITION);

  expect(await sendReport()).toEqual([matchCoordinates(PICKED_POSITION)]);
});

it('keeps a pressed position when an earlier gesture ends', async () => {
  const { sendReport } = await renderReportForm();
  await startGesture();
  await pressMap(PICKED_POSITION);

  await stopCamera(OWN_POSITION);

  expect(await sendReport()).toEqual([matchCoordinates(PICKED_POSITION)]);
});

it('sends nothing during a gesture', async () => {
  const { sendReport } = await renderReportForm();

  await startGesture();

  expect(await sendReport()).toEqual([]);
});

it('sends the position at which a gesture ends', async () => {
  const { sendReport } = await renderReportForm();
  await startGesture();

  await stopCamera(PICKED_POSITION);

  expect(await sendReport()).toEqual([matchCoordinates(PICKED_POSITION)]);
});

it('keeps the position of a gesture after a layout change shifts the camera', async () => {
  const { sendReport } = await renderReportForm();
  await startGesture();
  await stopCamera(PICKED_POSITION);

  await stopCamera({ ...PICKED_POSITION, lat: PICKED_POSITION.lat + LAYOUT_SHIFT_DEG });

  expect(await sendReport()).toEqual([matchCoordinates(PICKED_POSITION)]);
});

it('sends the fix when "Use my position" interrupts a gesture', async () => {
  const { sendReport } = await renderReportForm();
  await startGesture();

  await act(async () => fireEvent.press(screen.getByLabelText('Use my position')));

  expect(await sendReport()).toEqual([OWN_POSITION]);
});
