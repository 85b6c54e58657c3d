import { parseStates } from './parseStates';

it.each([
  [[], null],
  [['--bay'], []],
  [
    ['--state', 'NY', 'CA'],
    ['CA', 'NY'],
  ],
  [
    ['--state=ca,ny', '--state', 'CA'],
    ['CA', 'NY'],
  ],
])('parses %j as %j', (args, expectedStates) => {
  expect(parseStates(args)).toEqual(expectedStates);
});

it('names a state that is not a two-letter code', () => {
  expect(() => parseStates(['--state', 'California'])).toThrow('received "California"');
});

it('prints the usage for a state without --state', () => {
  expect(() => parseStates(['CA'])).toThrow('Usage:');
});
