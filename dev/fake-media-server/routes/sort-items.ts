import type { UserData } from '../../../app/src/media-server/server-item';
import type { FakeItem } from '../state/fake-item';

type SortValue = string | number;
type GetUserData = (item: FakeItem) => UserData;

const SORT_VALUE_GETTERS: Partial<Record<string, (item: FakeItem, getUserData: GetUserData) => SortValue>> = {
  SortName: getSortName,
  Name: (item) => item.name.toLowerCase(),
  DateCreated: (item) => item.addedAtMs,
  ProductionYear: (item) => item.year ?? 0,
  Album: (item) => item.albumName?.toLowerCase() ?? '',
  AlbumArtist: (item) => item.albumArtistNames[0]?.toLowerCase() ?? '',
  ParentIndexNumber: (item) => item.discNumber ?? -1,
  IndexNumber: (item) => item.trackNumber ?? -1,
  DatePlayed: (item, getUserData) => getUserData(item).lastPlayedAtMs ?? 0,
  PlayCount: (item, getUserData) => getUserData(item).playCount,
};

/** Sorts by the server's `SortBy` keys. Unknown keys are ignored, as on a real server. */
export function sortItems(
  items: FakeItem[],
  keys: string[],
  isDescending: boolean,
  getUserData: GetUserData,
): FakeItem[] {
  const getters = keys.flatMap((key) => SORT_VALUE_GETTERS[key] ?? []);
  return items
    .map((item) => ({ item, values: getters.map((getValue) => getValue(item, getUserData)) }))
    .sort((left, right) => compareValues(left.values, right.values) * (isDescending ? -1 : 1))
    .map(({ item }) => item);
}

function compareValues(leftValues: SortValue[], rightValues: SortValue[]): number {
  for (let index = 0; index < leftValues.length; index += 1) {
    const left = leftValues[index] ?? '';
    const right = rightValues[index] ?? '';
    if (left !== right) {
      return left < right ? -1 : 1;
    }
  }
  return 0;
}

/** A track's sort name starts with its disc and track numbers. Other names lose their leading article. */
function getSortName({ type, name, discNumber, trackNumber }: FakeItem): string {
  return type === 'track'
    ? formatNumberPrefix(discNumber) + formatNumberPrefix(trackNumber) + name
    : name.toLowerCase().replace(/^(?:the|an?) /, '');
}

function formatNumberPrefix(value: number | null): string {
  return value === null ? '' : `${String(value).padStart(4, '0')} - `;
}
