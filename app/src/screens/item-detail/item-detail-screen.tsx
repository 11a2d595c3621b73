import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemTitle } from '../../features/library/item-text';
import type { BrowseScreenProps } from '../routes';
import { useTitleBottom } from './detail-header';
import { ItemDetail } from './item-detail';
import { useDetailItem } from './use-detail-item';

export function ItemDetailScreen({ navigation, route }: BrowseScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const item = useDetailItem(route.params).data;
  const titleBottom = useTitleBottom();
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const title = item && isTitleHidden ? getItemTitle(t, item) : t(`library.${route.params.type}`);
  const isDeletedPlaylist = item === null && route.params.type === 'playlist';
  const isFocused = useIsFocused();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  useEffect(() => {
    if (isDeletedPlaylist && isFocused) {
      navigation.goBack();
    }
  }, [isDeletedPlaylist, isFocused, navigation]);

  return <ItemDetail itemKey={route.params} onScroll={(offset) => setIsTitleHidden(offset > titleBottom)} />;
}
