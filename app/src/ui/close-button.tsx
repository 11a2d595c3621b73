import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={X} color="secondaryText" label={t('common.close')} onPress={() => navigation.goBack()} />;
}
