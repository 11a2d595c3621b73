import type { LibraryItem } from '../../database/library-item';
import type { ServerConnection } from '../../database/server-database';
import {
  getLetterCursor,
  LETTER_CURSOR_ROW_ID,
  PAGE_SIZE,
  queryListPage,
  type ListQuery,
  type PageRequest,
} from './list-queries';

/** The pages that a screen keeps. It bounds a list's memory, and the work of querying it again after a write. */
export const MAX_PAGE_COUNT = 5;

export interface WindowPage<Position, Item = LibraryItem> {
  items: Item[];
  /** The index of the first item, counted from where the list was opened. It is negative above that point. */
  offset: number;
  previous: Position | null;
  next: Position | null;
}

/** Returns a page of a list whose positions are offsets. */
export function createOffsetPage<Item>(items: Item[], offset: number, hasMore: boolean): WindowPage<number, Item> {
  return { items, offset, previous: offset > 0 ? offset - PAGE_SIZE : null, next: hasMore ? offset + PAGE_SIZE : null };
}

/** `offset` is the index of the boundary at `cursor`. */
export type ListPosition = PageRequest & { offset: number };

export function getFirstPosition(query: ListQuery, letter: string | null): ListPosition {
  return { cursor: letter === null ? null : getLetterCursor(letter, query.isDescending), direction: 'next', offset: 0 };
}

export async function queryWindowPage(
  connection: ServerConnection,
  query: ListQuery,
  position: ListPosition,
): Promise<WindowPage<ListPosition>> {
  const { items, previousCursor, nextCursor } = await queryListPage(connection, query, position);
  const offset = position.direction === 'next' ? position.offset : position.offset - items.length;
  // A jump to a letter after the last name shows the last item.
  if (items.length === 0 && position.cursor?.rowId === LETTER_CURSOR_ROW_ID && position.direction === 'next') {
    return {
      ...(await queryWindowPage(connection, query, { ...position, direction: 'previous', limit: 1, offset: 1 })),
      next: null,
    };
  }
  return {
    items,
    offset,
    previous: previousCursor && { cursor: previousCursor, direction: 'previous', offset },
    next: nextCursor && { cursor: nextCursor, direction: 'next', offset: offset + items.length },
  };
}

/**
 * Splits a window into grid rows. An item's row follows from its index and not from the window's start, so that
 * dropping or prepending a page moves no item to another row.
 */
export function splitIntoRows<Item>(
  items: Item[],
  offset: number,
  columnCount: number,
): { index: number; items: Item[] }[] {
  const rows: { index: number; items: Item[] }[] = [];
  for (const [itemIndex, item] of items.entries()) {
    const index = Math.floor((offset + itemIndex) / columnCount);
    const lastRow = rows.at(-1);
    if (lastRow?.index === index) {
      lastRow.items.push(item);
    } else {
      rows.push({ index, items: [item] });
    }
  }
  return rows;
}
