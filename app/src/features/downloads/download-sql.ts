import { type RawBuilder, sql } from 'kysely';
import type { LibraryItem } from '../../database/library-item';
import { getLinkKey } from '../../database/sort-key';
import { isCredit } from '../../media-server/server-item';
import { ALBUM_TRACK_ORDER } from '../library/detail-queries';

/** A JSON array of the ids of the tracks that the server now has in the `items` row aliased `owner`, in order. */
export const CURRENT_TRACK_IDS = sql<string>`case owner.type
  when 'album' then (
    select json_group_array(items.id order by ${ALBUM_TRACK_ORDER}, items.rowId) from items
    where items.albumId = owner.id and items.removedAtMs is null)
  when 'playlist' then (
    select json_group_array(items.id order by entryIndex)
    from playlistEntries cross join items on items.id = playlistEntries.trackId
    where playlistId = owner.id)
  else json_array(owner.id) end`;

/** Returns a subquery of the ids under which `item` is downloaded: an artist's or a genre's albums, else its own. */
export function selectOwnerIds(item: LibraryItem): RawBuilder<string> {
  if (!isCredit(item)) {
    return sql`(${item.id})`;
  }
  return sql`(select album.id from itemLinks cross join items as album on album.rowId = itemLinks.itemRowId
    where itemLinks.linkKey = ${getLinkKey(item.name)} and itemLinks.itemType = 'album'
      and itemLinks.kind = ${item.type === 'genre' ? 'genre' : 'albumArtist'})`;
}
