import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { openChartArchive } from '../../../domain/charts/chartArchive';
import { MINUTE_MS } from '../../../domain/time';
import { buildFix, buildPosition, NOW } from '../../../tests/support/builders';
import { buildChartScene, BUOY } from '../../../tests/support/chartScene';
import { createRecordingMap } from '../../../tests/support/recordingMap';
import { renderScreen } from '../../../tests/support/renderScreen';
import { buildSosAlert } from '../../../tests/support/sosBuilders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { boatsClockTicked, cellResultsReceived } from '../../store/slices/boatsSlice';
import { networkChanged } from '../../store/slices/connectivitySlice';
import { permissionsChecked } from '../../store/slices/deviceSlice';
import { incomingAlertReceived } from '../../store/slices/incomingSosSlice';
import { fixAccepted } from '../../store/slices/locationSlice';
import {
  followTargetChanged,
  mapFocusRequested,
  mapStyleChanged,
} from '../../store/slices/mapSlice';
import { MapScreen } from './MapScreen';

jest.mock('../../../domain/charts/chartArchive', () => ({ openChartArchive: jest.fn() }));
jest.mock('../../utils/log');

const METADATA = {
  issuedAt: NOW,
  origin: 'NOAA',
  bounds: { west: -123, south: 37, east: -122, north: 38 },
};

function buildNearbyBoats(count) {
  return range(count).map(index =>
    buildPosition({ userId: `boat${index}`, lat: 37.8 + (0.06 * index) / count, lon: -122.41 }),
  );
}

async function renderMapScreen({ fix = buildFix(), boats = [] } = {}) {
  const map = createRecordingMap();
  const runtime = await createTestRuntime({ services: { map } });
  jest.useFakeTimers({ now: NOW });
  runtime.store.dispatch(fixAccepted(fix));
  runtime.store.dispatch(boatsClockTicked(NOW));
  runtime.store.dispatch(cellResultsReceived({ cell: boats }));
  renderScreen(<MapScreen />, runtime);
  const layout = { width: 390, height: 760 };
  await act(async () =>
    fireEvent(screen.getByTestId('marine-map'), 'layout', { nativeEvent: { layout } }),
  );
  return {
    map,
    dispatch: action => act(async () => runtime.store.dispatch(action)),
    getCameraLatitude: () => map.animateCamera.mock.lastCall[0].center.latitude,
  };
}

function reportRegion(latitude) {
  const region = { latitude, longitude: -122.43, latitudeDelta: 0.14, longitudeDelta: 0.1 };
  return act(async () => fireEvent(screen.getByTestId('map-view'), 'regionChangeComplete', region));
}

function countShapeRenders(map) {
  return map.Polygon.mock.calls.length + map.Polyline.mock.calls.length;
}

beforeEach(() => {
  openChartArchive.mockResolvedValue({
    metadata: METADATA,
    loadScene: async () => buildChartScene(),
  });
});

afterEach(() => jest.useRealTimers());

describe('chart rendering', () => {
  it.each([20, 200])('re-renders no shape when one of %i boats moves', async boatCount => {
    const [boat, ...otherBoats] = buildNearbyBoats(boatCount);
    const { map, dispatch } = await renderMapScreen({ boats: [boat, ...otherBoats] });
    const renderCount = countShapeRenders(map);

    const movedBoat = { ...boat, lon: -122.4101, recordedAt: NOW + 1 };
    await dispatch(cellResultsReceived({ cell: [movedBoat, ...otherBoats] }));

    expect(countShapeRenders(map)).toBe(renderCount);
  });

  it('re-renders no shape when the camera follows a new fix', async () => {
    const { map, dispatch } = await renderMapScreen();
    await reportRegion(37.83);
    const renderCount = countShapeRenders(map);

    await dispatch(fixAccepted(buildFix({ lat: 37.8301 })));
    await reportRegion(37.8301);

    expect(countShapeRenders(map)).toBe(renderCount);
  });

  it('draws the shapes of a new scene after a pan', async () => {
    const { map } = await renderMapScreen();
    const renderCount = countShapeRenders(map);

    await reportRegion(37.9);

    expect(countShapeRenders(map)).toBeGreaterThan(renderCount);
  });

  it('draws a boat above a chart symbol', async () => {
    const { map } = await renderMapScreen({ boats: buildNearbyBoats(1) });

    const [boatZIndex, buoyZIndex] = ['Sam Carter', BUOY.name].map(
      name =>
        map.Marker.mock.calls.find(([props]) => props.accessibilityLabel?.startsWith(name))[0]
          .zIndex,
    );

    expect(boatZIndex).toBeGreaterThan(buoyZIndex);
  });

  it('says that there is no chart data when no archive is bundled', async () => {
    openChartArchive.mockRejectedValue(new Error('No chart archive is bundled'));

    await renderMapScreen();

    expect(screen.getByText('No chart data here')).toBeOnTheScreen();
  });

  it('credits OpenSeaMap on the seamark style', async () => {
    const { dispatch } = await renderMapScreen();

    await dispatch(mapStyleChanged('seamarks'));

    expect(screen.getByText(/© OpenSeaMap/)).toBeOnTheScreen();
  });

  it("opens a buoy's card with its light characteristic", async () => {
    await renderMapScreen();

    fireEvent.press(screen.getByLabelText(BUOY.name));

    expect(await screen.findByText('Fl G 6s')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it("follows the user's boat", async () => {
    const { dispatch, getCameraLatitude } = await renderMapScreen();

    await dispatch(fixAccepted(buildFix({ lat: 37.831 })));

    expect(getCameraLatitude()).toBe(37.831);
  });

  it('stops following after a gesture', async () => {
    const { dispatch, getCameraLatitude } = await renderMapScreen();

    fireEvent(screen.getByTestId('map-view'), 'regionChangeStart', {}, { isGesture: true });
    await dispatch(fixAccepted(buildFix({ lat: 37.831 })));

    expect(getCameraLatitude()).toBe(37.83);
  });

  it('stays on a buoy while its card is open', async () => {
    const { dispatch, getCameraLatitude } = await renderMapScreen();

    fireEvent.press(screen.getByLabelText(BUOY.name));
    await dispatch(fixAccepted(buildFix({ lat: 37.831 })));

    expect(getCameraLatitude()).toBe(37.84);
  });

  it('follows another boat', async () => {
    const [boat] = buildNearbyBoats(1);
    const { dispatch, getCameraLatitude } = await renderMapScreen({ boats: [boat] });

    await dispatch(followTargetChanged({ type: 'boat', userId: boat.userId }));
    await dispatch(cellResultsReceived({ cell: [{ ...boat, lat: 37.81, recordedAt: NOW + 1 }] }));

    expect(getCameraLatitude()).toBe(37.81);
  });

  it('moves to a requested focus', async () => {
    const { dispatch, getCameraLatitude } = await renderMapScreen();

    await dispatch(mapFocusRequested([{ lat: 37.9, lon: -122.4 }]));

    expect(getCameraLatitude()).toBe(37.9);
  });
});

describe('boat list', () => {
  const boats = [
    buildPosition({ userId: 'ken', displayName: 'Ken Ito', lat: 37.87, lon: -122.43 }),
    buildPosition({ userId: 'priya', displayName: 'Priya Nair', lat: 37.84, lon: -122.43 }),
  ];

  it('lists the nearest boat first', async () => {
    await renderMapScreen({ boats });

    fireEvent.press(screen.getByLabelText('Nearby boats: 2'));

    expect(screen.getAllByText(/^(Ken Ito|Priya Nair)$/)[0]).toHaveTextContent('Priya Nair');
  });

  it("opens a listed boat's card", async () => {
    await renderMapScreen({ boats });
    fireEvent.press(screen.getByLabelText('Nearby boats: 2'));

    fireEvent.press(screen.getByText('Ken Ito'));

    expect(screen.getByRole('heading', { name: 'Ken Ito' })).toBeOnTheScreen();
  });

  it('stops saying that no boat is visible when the signal is lost', async () => {
    const { dispatch } = await renderMapScreen();
    fireEvent.press(screen.getByLabelText('Nearby boats: 0'));
    expect(screen.getByText(/^No other Sternlight boaters/)).toBeOnTheScreen();

    await dispatch(networkChanged(false));

    expect(screen.queryByText(/^No other Sternlight boaters/)).toBeNull();
  });
});

describe('incoming SOS', () => {
  function createAlertAction(id) {
    return incomingAlertReceived({ alert: buildSosAlert({ id, senderId: id }), now: NOW });
  }

  it('replaces the chips of three alerts with one', async () => {
    const { dispatch } = await renderMapScreen();

    for (const id of ['first', 'second', 'third']) {
      await dispatch(createAlertAction(id));
    }

    expect(screen.getByText(/needs? help/)).toHaveTextContent('3 boaters need help');
  });

  it("draws a line from the user's boat to the sender", async () => {
    const { map, dispatch } = await renderMapScreen();

    await dispatch(createAlertAction('first'));

    expect(map.Polyline.mock.lastCall[0].coordinates).toEqual([
      { latitude: 37.83, longitude: -122.43 },
      { latitude: 37.827, longitude: -122.4325 },
    ]);
  });
});

describe('states', () => {
  it('shows no speed for a fix that is 5 minutes old', async () => {
    await renderMapScreen({ fix: buildFix({ recordedAt: NOW - 5 * MINUTE_MS }) });

    expect(screen.queryByText(/mph/)).toBeNull();
  });

  it("removes the user's boat when the location permission is revoked", async () => {
    const { dispatch } = await renderMapScreen();
    const ownBoat = screen.getByLabelText('Your boat');

    await dispatch(permissionsChecked({ location: 'blocked' }));

    expect(ownBoat).not.toBeOnTheScreen();
  });

  it('marks the styles that need a signal while offline', async () => {
    const { dispatch } = await renderMapScreen();

    fireEvent.press(screen.getByLabelText('Map layers'));
    await dispatch(networkChanged(false));

    expect(screen.getAllByRole('radio', { name: /needs a signal/ })).toHaveLength(3);
  });
});
