import { ensureRowCountChange } from './ensure-row-count-change';

function createRows(...indexes: number[]) {
  return indexes.map((index) => ({ index, items: [] }));
}

it('omits the first row of a window that slid forward', () => {
  expect(ensureRowCountChange(createRows(0, 1, 2), createRows(1, 2, 3))).toEqual(createRows(2, 3));
});

it('omits the last row of a window that slid backward', () => {
  expect(ensureRowCountChange(createRows(1, 2, 3), createRows(0, 1, 2))).toEqual(createRows(0, 1));
});

it('keeps every row when the count already differs', () => {
  expect(ensureRowCountChange(createRows(2, 3), createRows(3, 4, 5))).toEqual(createRows(3, 4, 5));
});

it('keeps every row of a window that did not slide', () => {
  expect(ensureRowCountChange(createRows(0, 1, 2), createRows(0, 1, 2))).toEqual(createRows(0, 1, 2));
});
