import { applyEdit, type PlaylistEdit } from './playlist-edit';

/** Each letter of an order is a track id. */
function getEditedOrder(currentOrder: string, edit: PlaylistEdit): string | undefined {
  return applyEdit({ name: 'Mix', trackIds: [...currentOrder] }, edit)?.trackIds.join('');
}

it.each([
  { shown: 'abc', index: 1, current: 'xabc', expected: 'xac' },
  { shown: 'abc', index: 0, current: 'cba', expected: 'cb' },
  { shown: 'abc', index: 1, current: 'ac', expected: 'ac' },
  { shown: 'abac', index: 2, current: 'bac', expected: 'bc' },
  { shown: 'abac', index: 0, current: 'bac', expected: 'bac' },
  { shown: 'aba', index: 2, current: 'xabay', expected: 'xaby' },
])('removes index $index of $shown from $current', ({ shown, index, current, expected }) => {
  expect(getEditedOrder(current, { type: 'remove', shownTrackIds: [...shown], index })).toBe(expected);
});

it.each([
  { shown: 'abc', fromIndex: 0, toIndex: 1, current: 'xabc', expected: 'xbac' },
  { shown: 'abc', fromIndex: 2, toIndex: 0, current: 'xabc', expected: 'cxab' },
  { shown: 'abc', fromIndex: 0, toIndex: 2, current: 'abcx', expected: 'bcax' },
  { shown: 'abcd', fromIndex: 0, toIndex: 2, current: 'abd', expected: 'bad' },
])('moves index $fromIndex of $shown to $toIndex in $current', ({ shown, current, expected, ...move }) => {
  expect(getEditedOrder(current, { type: 'move', shownTrackIds: [...shown], ...move })).toBe(expected);
});

it('refuses to choose between copies that the user did not see', () => {
  expect(() => getEditedOrder('xaba', { type: 'remove', shownTrackIds: [...'ab'], index: 0 })).toThrow(
    'The number of copies of trackId a has changed',
  );
});

it('refuses an index outside the shown list', () => {
  expect(() => getEditedOrder('abc', { type: 'remove', shownTrackIds: [...'ab'], index: 2 })).toThrow(RangeError);
});
