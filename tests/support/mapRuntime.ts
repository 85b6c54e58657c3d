import { fixAccepted } from '../../src/store/slices/locationSlice';
import { mapScreenFocusChanged, mapViewportChanged } from '../../src/store/slices/mapSlice';
import { buildFix } from './builders';
import { createTestRuntime, type TestRuntimeOptions } from './testRuntime';

const BAY_VIEWPORT = { west: -122.5, south: 37.75, east: -122.36, north: 37.91, zoom: 12.5 };

/** Returns a test runtime whose user is at `buildFix()` with the map showing. */
export async function createMapRuntime(options?: TestRuntimeOptions) {
  const runtime = await createTestRuntime(options);
  runtime.store.dispatch(fixAccepted(buildFix()));
  runtime.store.dispatch(mapScreenFocusChanged(true));
  runtime.store.dispatch(mapViewportChanged(BAY_VIEWPORT));
  await runtime.flushStorage();
  return runtime;
}
