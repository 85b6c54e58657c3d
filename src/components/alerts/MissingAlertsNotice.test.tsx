import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { createHazardAlert } from '../../../domain/alerts/hazardReport';
import { MAX_HAZARD_MARKER_COUNT } from '../../../domain/alerts/mapOverlay';
import { HOUR_MS } from '../../../domain/time';
import {
  BAY,
  BAY_VIEWPORT,
  buildHazard,
  buildSquare,
  buildWeatherAlert,
} from '../../../tests/support/alertBuilders';
import { NOW } from '../../../tests/support/builders';
import { renderScreen } from '../../../tests/support/renderScreen';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { alertImportReceived, viewportAlertsReceived } from '../../store/slices/alertsSlice';
import { networkChanged } from '../../store/slices/connectivitySlice';
import { mapViewportChanged, overlayToggled } from '../../store/slices/mapSlice';
import { ALERT_OUTLINE_BUDGET } from '../chart/overlayBudgets';
import { MissingAlertsNotice } from './MissingAlertsNotice';

const CONTINENT_VIEWPORT = { west: -130, east: -92, south: 5, north: 60, zoom: 4 };

function createImportAction({ checkedAt = NOW, isComplete = true } = {}) {
  return alertImportReceived({ alertImport: { checkedAt, isComplete }, now: NOW });
}

function createAlertsAction(alertCount) {
  const alerts = range(1, alertCount + 1).map(index =>
    buildWeatherAlert({ id: `weather-${index}`, geometry: buildSquare(BAY, index / 1000) }),
  );
  return viewportAlertsReceived(alerts);
}

function createHazardsAction(hazardCount) {
  return viewportAlertsReceived(
    range(hazardCount).map(index => createHazardAlert(`hazard-${index}`, buildHazard())),
  );
}

async function renderNotice(...actions) {
  const runtime = await createTestRuntime();
  jest.useFakeTimers({ now: NOW });
  [
    mapViewportChanged(BAY_VIEWPORT),
    overlayToggled({ overlay: 'weather', isOn: true }),
    createImportAction(),
    ...actions,
  ].forEach(action => runtime.store.dispatch(action));
  renderScreen(<MissingAlertsNotice />, runtime);
}

afterEach(() => jest.useRealTimers());

it('shows nothing while every outline is drawn', async () => {
  await renderNotice(createAlertsAction(ALERT_OUTLINE_BUDGET.shapeCount));

  expect(screen.queryByText(/alerts/)).toBeNull();
});

it('shows nothing while every hazard is drawn', async () => {
  await renderNotice(createHazardsAction(MAX_HAZARD_MARKER_COUNT));

  expect(screen.queryByText(/alerts/)).toBeNull();
});

it('shows nothing offline while the weather overlay is off', async () => {
  await renderNotice(networkChanged(false), overlayToggled({ overlay: 'weather', isOn: false }));

  expect(screen.queryByText(/alerts/)).toBeNull();
});

it.each([
  ['an outline exceeds the budget', createAlertsAction(ALERT_OUTLINE_BUDGET.shapeCount + 1)],
  ['a hazard exceeds the marker limit', createHazardsAction(MAX_HAZARD_MARKER_COUNT + 1)],
  ['the viewport is wider than one query', mapViewportChanged(CONTINENT_VIEWPORT)],
])('asks the user to zoom in when %s', async (_, action) => {
  await renderNotice(action);

  expect(screen.getByText('Zoom in to see all alerts')).toBeOnTheScreen();
});

it.each([
  ['the phone is offline', networkChanged(false)],
  ['the import is an hour old', createImportAction({ checkedAt: NOW - HOUR_MS })],
  ['the import is partial', createImportAction({ isComplete: false })],
])('says that alerts may be missing when %s', async (_, action) => {
  await renderNotice(action);

  expect(screen.getByText('Weather alerts may be missing')).toBeOnTheScreen();
});
