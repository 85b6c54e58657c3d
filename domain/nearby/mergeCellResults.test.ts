import { buildPosition } from '../../tests/support/builders';
import { mergeCellResults } from './mergeCellResults';

const POSITION = buildPosition({ userId: 'ken' });
const CELL = POSITION.geohashCell;

it('keeps the cached boat of an unconfirmed cell', () => {
  expect(mergeCellResults({ ken: POSITION }, { [CELL]: null })).toEqual({ ken: POSITION });
});

it('removes a cached boat that its confirmed cell no longer holds', () => {
  expect(mergeCellResults({ ken: POSITION }, { [CELL]: [] })).toEqual({});
});

it('replaces a cached boat that moved into a confirmed cell', () => {
  const moved = buildPosition({ userId: 'ken', lat: 37.9 });

  const merged = mergeCellResults(
    { ken: POSITION },
    { [moved.geohashCell]: [moved], [CELL]: null },
  );

  expect(merged).toEqual({ ken: moved });
});

it('keeps the object identity of an unchanged position', () => {
  expect(mergeCellResults({ ken: POSITION }, { [CELL]: [{ ...POSITION }] }).ken).toBe(POSITION);
});
