export interface Row<Item> {
  index: number;
  items: Item[];
}

/**
 * FlashList 2.3 corrects the scroll offset for rows added or dropped above the viewport only if the row count changed.
 * When a window slides and keeps its count, this omits the row at the edge that the user is scrolling away from.
 */
export function ensureRowCountChange<Item>(previousRows: Row<Item>[], rows: Row<Item>[]): Row<Item>[] {
  const shift = (rows[0]?.index ?? 0) - (previousRows[0]?.index ?? 0);
  if (shift === 0 || rows.length !== previousRows.length) {
    return rows;
  }
  return shift > 0 ? rows.slice(1) : rows.slice(0, -1);
}
