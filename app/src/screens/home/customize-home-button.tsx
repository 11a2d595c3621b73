import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/icon-button';
import { useAppNavigation } from '../routes';

export function CustomizeHomeButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={SlidersHorizontal}
      color="accent"
      label={t('library.customizeHome')}
      onPress={() => navigation.navigate('HomeCustomizer')}
    />
  );
}
