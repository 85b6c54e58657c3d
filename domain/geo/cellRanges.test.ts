import { listCellRanges } from './cellRanges';

it('joins cells that are consecutive in the geohash alphabet', () => {
  expect(listCellRanges(['9q8zh', '9q8zj', '9q8zk'])).toEqual([
    { firstCell: '9q8zh', lastCell: '9q8zk' },
  ]);
});

it.each([
  ['9q8z5', '9q8z7'],
  ['9q8y5', '9q8z6'],
  ['9q8yz', '9q8z5'],
])('does not join %s and %s', (cell, laterCell) => {
  expect(listCellRanges([cell, laterCell])).toHaveLength(2);
});
