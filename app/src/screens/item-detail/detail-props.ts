import type { LibraryItem } from '../../database/library-item';
import type { DetailScroll } from './use-detail-scroll';

export interface DetailProps {
  item: LibraryItem;
  /** True while the item's content is being requested from the server. */
  isFetching: boolean;
  scroll: DetailScroll;
}
