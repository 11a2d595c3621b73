import type { TFunction } from 'i18next';
import type { CarNode } from '../../adapters/car-bridge';
import { type LibraryItem, queryItemsByRowId } from '../../database/library-item';
import { queryCarousels } from '../library/home-queries';
import { getItemArtist, getItemTitle } from '../library/item-text';
import { querySearchGroups } from '../search/search-queries';
import { type CarContext, loadListRowIds } from './car-lists';
import { type CarList, type CarRoute, toNodeId } from './car-route';
import { type IndexRange, splitRange } from './split-range';

const ARTWORK_SIZE_PX = 320;
const RANGE_NAME_LENGTH = 12;
const MIN_ROW_COUNT = 2;

function createNode(route: CarRoute, fields: Pick<CarNode, 'title'> & Partial<CarNode>): CarNode {
  const kind = route.action === 'play' || route.action === 'shuffle' ? 'playable' : 'browsable';
  return { id: toNodeId(route), kind, subtitle: null, artwork: null, icon: null, ...fields };
}

export function createMessageNode(title: string): CarNode {
  return { id: 'message', kind: 'message', title, subtitle: null, artwork: null, icon: null };
}

export function getTabNodes(t: TFunction): CarNode[] {
  const titles = {
    playlists: t('library.playlistPlural'),
    albums: t('library.albumPlural'),
    downloads: t('common.downloadsTab'),
  };
  return [
    createNode({ action: 'home' }, { title: t('common.homeTab'), icon: 'home' }),
    ...(['playlists', 'albums', 'downloads'] as const).map((type) =>
      createNode({ action: 'browse', list: { type } }, { title: titles[type], icon: type }),
    ),
  ];
}

function getArtwork({ session }: CarContext, item: LibraryItem | undefined): CarNode['artwork'] {
  return item?.image ? session.getImageResource(item.image, ARTWORK_SIZE_PX) : null;
}

function createItemNode(context: CarContext, item: LibraryItem, position?: { list: CarList; index: number }): CarNode {
  const { t } = context;
  const route: CarRoute =
    item.type === 'track'
      ? { action: 'play', trackId: item.id, ...position }
      : { action: 'browse', list: { type: 'item', itemId: item.id } };
  const subtitle = getItemArtist(t, item) ?? t(`library.${item.type}`);
  return createNode(route, { title: getItemTitle(t, item), subtitle, artwork: getArtwork(context, item) });
}

export async function queryHomeNodes(context: CarContext): Promise<CarNode[]> {
  const { session, library, t, randomSeed } = context;
  const scope = { isDownloadedOnly: library.isDownloadedOnly(), randomSeed };
  const carousels = await queryCarousels(session.database.reader, library.views.store.getState().carousels, scope);
  return carousels.map(({ key, items }) =>
    createNode(
      { action: 'browse', list: { type: 'carousel', key } },
      { title: t(`library.${key}`), artwork: getArtwork(context, items[0]) },
    ),
  );
}

/** Returns the rows of `list`, or groups of them when the car cannot show that many. */
export async function loadListNodes(
  context: CarContext,
  list: CarList,
  range: IndexRange | undefined,
  maxNodeCount: number,
): Promise<CarNode[]> {
  const { t } = context;
  const { reader } = context.session.database;
  const rowIds = await loadListRowIds(context, list);
  const startIndex = range?.[0] ?? 0;
  const rangeRowIds = rowIds.slice(startIndex, range?.[1]);
  const shuffleNodes =
    range || rowIds.length === 0
      ? []
      : [createNode({ action: 'shuffle', list }, { title: t('playback.shuffle'), icon: 'shuffle' })];
  const maxRowCount = Math.max(maxNodeCount - shuffleNodes.length, MIN_ROW_COUNT);

  if (rangeRowIds.length <= maxRowCount) {
    const items = await queryItemsByRowId(reader, rangeRowIds);
    const itemNodes = rangeRowIds.flatMap((rowId, offset) => {
      const item = items.get(rowId);
      return item ? createItemNode(context, item, { list, index: startIndex + offset }) : [];
    });
    return [...shuffleNodes, ...itemNodes];
  }

  const groups = splitRange([startIndex, startIndex + rangeRowIds.length], maxRowCount);
  return [...shuffleNodes, ...(await queryGroupNodes(context, list, rowIds, groups))];
}

/** Returns one node for each of `groups`, titled with its first and last name or position in `rowIds`. */
async function queryGroupNodes(
  context: CarContext,
  list: CarList,
  rowIds: number[],
  groups: IndexRange[],
): Promise<CarNode[]> {
  const { t } = context;
  const { reader } = context.session.database;
  const getBoundaryRowIds = ([groupStart, groupEnd]: IndexRange) =>
    [groupStart, groupEnd - 1].flatMap((index) => rowIds[index] ?? []);
  const boundaryItems = await queryItemsByRowId(reader, groups.flatMap(getBoundaryRowIds));
  return groups.map((group) => {
    const items = getBoundaryRowIds(group).flatMap((rowId) => boundaryItems.get(rowId) ?? []);
    const isAlphabetical = list.type !== 'item' && list.type !== 'carousel';
    const labels = isAlphabetical ? items.map((item) => shortenName(getItemTitle(t, item))) : [group[0] + 1, group[1]];
    return createNode(
      { action: 'browse', list, range: group },
      { title: labels.join(' – '), artwork: getArtwork(context, items[0]) },
    );
  });
}

function shortenName(name: string): string {
  const characters = [...name];
  return characters.length > RANGE_NAME_LENGTH ? `${characters.slice(0, RANGE_NAME_LENGTH).join('').trim()}…` : name;
}

export async function querySearchNodes(context: CarContext, text: string, maxNodeCount: number): Promise<CarNode[]> {
  const query = { text, isDownloadedOnly: context.library.isDownloadedOnly() };
  const groups = await querySearchGroups(context.session.database.reader, query);
  return groups.flatMap((group) => group.items.map((item) => createItemNode(context, item))).slice(0, maxNodeCount);
}
