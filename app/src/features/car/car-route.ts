import * as v from 'valibot';
import { CAROUSEL_KEYS } from '../library/home-queries';

const IndexSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const CarListSchema = v.variant('type', [
  v.object({ type: v.picklist(['playlists', 'albums', 'downloads']) }),
  v.object({ type: v.literal('carousel'), key: v.picklist(CAROUSEL_KEYS) }),
  /** The tracks of an album, a playlist, an artist or a genre. */
  v.object({ type: v.literal('item'), itemId: v.string() }),
]);

const CarRouteSchema = v.variant('action', [
  v.object({ action: v.literal('home') }),
  /** `range` is the start and the exclusive end of one group of a long list. */
  v.object({
    action: v.literal('browse'),
    list: CarListSchema,
    range: v.optional(v.tuple([IndexSchema, IndexSchema])),
  }),
  v.object({ action: v.literal('shuffle'), list: CarListSchema }),
  /** `index` tells two copies of the track in `list` apart. Without a list, the track plays in its album. */
  v.object({
    action: v.literal('play'),
    trackId: v.string(),
    list: v.optional(CarListSchema),
    index: v.optional(IndexSchema),
  }),
]);

export type CarList = v.InferOutput<typeof CarListSchema>;
export type CarRoute = v.InferOutput<typeof CarRouteSchema>;

/** A node id holds its whole route, because a car can send one that an earlier process gave it. */
export function toNodeId(route: CarRoute): string {
  return JSON.stringify(route);
}

export function parseNodeId(nodeId: string): CarRoute | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), CarRouteSchema), nodeId);
  return result.success ? result.output : null;
}
