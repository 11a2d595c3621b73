import * as v from 'valibot';

export const CreatedPlaylistSchema = v.object({ Id: v.pipe(v.string(), v.nonEmpty()) });

/** Keeps unknown fields, because Emby's rename posts the whole item back. */
export const PlaylistDetailSchema = v.looseObject({
  Id: v.string(),
  Type: v.string(),
  CanDelete: v.nullish(v.boolean(), false),
  /** Only on Emby. */
  CanEditItems: v.nullish(v.boolean()),
});

export const PlaylistItemIdsSchema = v.object({ ItemIds: v.array(v.string()) });

export const PlaylistUserSchema = v.object({ CanEdit: v.boolean() });
