import * as v from 'valibot';
import { type Clock, waitForDelay } from '../adapters/clock';
import { parseResponseBody } from './api-response';

/** The number of items parsed in one task. It takes a few milliseconds without a JIT. */
const PARSE_BATCH_SIZE = 500;

const ItemListSchema = v.object({
  // v.array would visit and copy every element.
  Items: v.custom<unknown[]>(Array.isArray),
  TotalRecordCount: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
});

/** Parses a list response, omitting the elements for which `parseElement` returns `null`. */
export async function parseItemList<Item>(
  body: unknown,
  parseElement: (value: unknown, index: number) => Item | null,
  clock: Clock,
  signal?: AbortSignal,
): Promise<{ items: Item[]; receivedCount: number; totalCount: number }> {
  const { Items: values, TotalRecordCount: totalCount } = parseResponseBody(ItemListSchema, body);
  const items: Item[] = [];
  for (let index = 0; index < values.length; index += 1) {
    // A long list also yields before its first batch, because JSON.parse has just run in this task.
    if (values.length > PARSE_BATCH_SIZE && index % PARSE_BATCH_SIZE === 0) {
      await waitForDelay(clock, 0, signal);
    }
    const item = parseElement(values[index], index);
    if (item !== null) {
      items.push(item);
    }
  }
  return { items, receivedCount: values.length, totalCount };
}
