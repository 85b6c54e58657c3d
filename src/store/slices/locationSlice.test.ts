import { buildFix } from '../../../tests/support/builders';
import { createTestRuntime } from '../../../tests/support/testRuntime';
import { fixAccepted, locationWatchFailed, selectIsLocationUnavailable } from './locationSlice';

const ERROR = locationWatchFailed();
const FIX = fixAccepted(buildFix());

it.each([
  { name: 'one watch error', actions: [ERROR], expected: false },
  { name: 'two consecutive watch errors', actions: [ERROR, ERROR], expected: true },
  { name: 'a fix that follows the errors', actions: [ERROR, ERROR, FIX], expected: false },
])('selectIsLocationUnavailable is $expected after $name', async ({ actions, expected }) => {
  const { store } = await createTestRuntime();

  actions.forEach(action => store.dispatch(action));

  expect(selectIsLocationUnavailable(store.getState())).toBe(expected);
});
