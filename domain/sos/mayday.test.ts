import { buildUser } from '../../tests/support/builders';
import { createMaydayScript } from './mayday';

it("uses the skipper's name for a boat with no name", () => {
  const { vesselName } = createMaydayScript(buildUser({ boatName: null }), null, null);

  expect(vesselName).toBe('Sam Carter');
});

it('states the note and the people aboard', () => {
  expect(createMaydayScript(buildUser(), 'Engine out', 3).closingLines).toEqual([
    'Engine out.',
    '3 people aboard.',
    'I require immediate assistance. Over.',
  ]);
});

it('prompts for an unknown number of people', () => {
  const { closingLines } = createMaydayScript(buildUser(), null, null);

  expect(closingLines).toContain('[Say how many people are aboard.]');
});
