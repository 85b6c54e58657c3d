import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createHazardAlert } from '../../../domain/alerts/hazardReport';
import { openChartArchive } from '../../../domain/charts/chartArchive';
import {
  BAY_VIEWPORT,
  buildHazard,
  buildObservation,
  buildWeatherAlert,
} from '../../../tests/support/alertBuilders';
import { buildFix, NOW } from '../../../tests/support/builders';
import { buildChartMarker, buildChartScene, BUOY, WRECK } from '../../../tests/support/chartScene';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { nearbyAlertsReceived, nearbyObservationsReceived } from '../../store/slices/alertsSlice';
import { fixAccepted } from '../../store/slices/locationSlice';
import {
  mapViewportChanged,
  overlayToggled,
  selectMapSelection,
} from '../../store/slices/mapSlice';
import { MarkerListSheet } from './MarkerListSheet';

jest.mock('../../../domain/charts/chartArchive', () => ({ openChartArchive: jest.fn() }));

const MARKERS = [
  buildChartMarker({ ...BUOY, name: 'Distant Buoy 5' }, 37.88),
  buildChartMarker(BUOY, 37.84),
  buildChartMarker(WRECK),
];

async function renderList(markers = MARKERS) {
  openChartArchive.mockResolvedValue({
    loadScene: async () => ({ ...buildChartScene(), markers }),
  });
  const runtime = await createTestRuntime();
  jest.useFakeTimers({ now: NOW });
  const alerts = [buildWeatherAlert(), createHazardAlert('hazard-1', buildHazard())];
  [
    fixAccepted(buildFix()),
    mapViewportChanged(BAY_VIEWPORT),
    overlayToggled({ overlay: 'weather', isOn: true }),
    nearbyAlertsReceived({ alerts, now: NOW }),
    nearbyObservationsReceived([buildObservation({ lat: 37.78 })]),
  ].forEach(action => runtime.store.dispatch(action));
  renderScreen(<MarkerListSheet onClose={jest.fn()} />, runtime);
  await screen.findByText(BUOY.name);
  return runtime.store;
}

afterEach(() => jest.useRealTimers());

it.each([
  [/Test Shoal Buoy 3/, { type: 'chartFeature', feature: BUOY }],
  [/Wreck/, { type: 'chartFeature', feature: WRECK }],
  [/Floating debris/, { type: 'safetyAlert', id: 'hazard-1' }],
  [/Small Craft Advisory/, { type: 'safetyAlert', id: 'weather-1' }],
  [/Station TEST1/, { type: 'station', id: 'TEST1' }],
])('opens the card of the button named %s', async (name, expectedSelection) => {
  const store = await renderList();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(selectMapSelection(store.getState())).toMatchObject(expectedSelection);
});

it("gives a buoy's distance, direction, colour and shape", async () => {
  await renderList();

  expect(screen.getByText('0.7 mi N · Green can buoy')).toBeOnTheScreen();
});

it('lists the nearest buoy first', async () => {
  await renderList();

  expect(screen.getAllByText(/Buoy \d$/)[0]).toHaveTextContent(BUOY.name);
});

it('renders only the first rows of a long list', async () => {
  const distantBuoys = range(100).map(index =>
    buildChartMarker({ ...BUOY, name: `Distant Buoy ${index}` }, 37.88 + index / 1e5),
  );

  await renderList([MARKERS[1], ...distantBuoys]);

  expect(screen.getAllByText(/^Distant Buoy/).length).toBeLessThan(20);
});

it('omits the stations when the weather overlay is turned off', async () => {
  const store = await renderList();

  await act(async () => store.dispatch(overlayToggled({ overlay: 'weather', isOn: false })));

  expect(screen.queryByText('Station TEST1')).toBeNull();
});
