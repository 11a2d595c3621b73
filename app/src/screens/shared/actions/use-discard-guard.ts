import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes';
import { useConfirm } from './use-confirm';

/** Asks before a screen with unsaved text closes. Call the returned function once the text is saved. */
export function useDiscardGuard(hasUnsavedText: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    const labels = { confirmLabel: t('common.discard'), cancelLabel: t('common.keepEditing') };
    return (
      isSaved.current || confirm({ title: t('common.discardTitle'), message: t('common.discardMessage'), ...labels })
    );
  }

  usePreventRemove(hasUnsavedText, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return () => {
    isSaved.current = true;
  };
}
