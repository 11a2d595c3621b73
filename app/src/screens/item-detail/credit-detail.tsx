import { useTranslation } from 'react-i18next';
import { getCreditAlbumsQuery, getCreditTracksQuery, queryCreditOverview } from '../../features/library/detail-queries';
import { SectionHeading } from '../../ui/section-heading';
import { useAppNavigation } from '../routes';
import { ItemCarousel } from '../shared/lists/item-carousel';
import { ItemList } from '../shared/lists/item-list';
import { ItemSection } from '../shared/lists/item-section';
import { useListItems } from '../shared/lists/use-list-items';
import { useDatabaseQuery } from '../shared/queries/use-database-query';
import { useListCount } from '../shared/queries/use-list-count';
import { useIsDownloadedOnly } from '../shared/status/use-is-downloaded-only';
import { DetailHeader } from './detail-header';
import type { DetailProps } from './detail-props';
import { NoTracksState } from './no-tracks-state';

/** An artist or a genre. */
export function CreditDetail({ item: credit, isFetching, scroll }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDownloadedOnly = useIsDownloadedOnly();
  const { type, name } = credit;
  const tracksQuery = getCreditTracksQuery(credit, isDownloadedOnly);
  const overview = useDatabaseQuery(['creditOverview', tracksQuery], (connection) =>
    queryCreditOverview(connection, credit, isDownloadedOnly),
  );
  const albums = useListItems(getCreditAlbumsQuery(credit, isDownloadedOnly));
  const trackCount = useListCount(tracksQuery).data;
  const { topTracks = [], appearances = [], hasPlays } = overview.data ?? {};

  const header = (
    <>
      <DetailHeader item={credit} details={trackCount ? t('library.trackCount', { count: trackCount }) : ''} />
      {topTracks.length > 0 ? (
        <ItemSection
          title={t(hasPlays ? 'library.mostPlayed' : 'library.trackPlural')}
          items={topTracks}
          onSeeAll={() => navigation.push('CreditTracks', { type, name })}
        />
      ) : (
        <NoTracksState query={overview} isFetching={isFetching} />
      )}
      {albums.items.length > 0 && <SectionHeading title={t('library.albumPlural')} />}
    </>
  );
  const footer = (
    <>
      <SectionHeading title={t('library.appearsOn')} />
      <ItemCarousel items={appearances} />
    </>
  );
  return (
    <ItemList
      list={albums}
      layout="grid"
      header={header}
      onScroll={scroll.onScroll}
      footer={appearances.length > 0 ? footer : undefined}
    />
  );
}
