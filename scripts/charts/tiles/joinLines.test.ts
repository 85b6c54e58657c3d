import { makePath } from 'clipper2-ts';

import { joinLines, mergeBranches } from './joinLines';

it('joins lines that meet end to end, in any order and direction', () => {
  const lines = [
    [0, 0, 10, 0],
    [30, 5, 20, 5],
    [10, 0, 20, 5],
  ].map(makePath);

  expect(joinLines(lines)).toEqual([makePath([0, 0, 10, 0, 20, 5, 30, 5])]);
});

it('draws a finger pier as a trip out from its dock and back', () => {
  const lines = [
    [50, 20, 50, 0],
    [0, 0, 100, 0],
  ].map(makePath);

  expect(mergeBranches(lines, 2)).toEqual([makePath([0, 0, 50, 0, 50, 20, 50, 0, 100, 0])]);
});

it('does not connect piers with water between them', () => {
  const lines = [
    [0, 0, 100, 0],
    [50, 20, 50, 5],
  ].map(makePath);

  expect(mergeBranches(lines, 2)).toEqual(lines);
});
