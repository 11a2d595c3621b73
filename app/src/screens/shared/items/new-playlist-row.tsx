import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../ui/list-row';

export function NewPlaylistRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return <ListRow icon={Plus} title={t('playlists.newPlaylist')} onPress={onPress} style={styles.newPlaylist} />;
}

// Aligns the icon and the title with the artwork and the titles of the rows below.
const styles = StyleSheet.create({ newPlaylist: { paddingLeft: 29, gap: 25 } });
