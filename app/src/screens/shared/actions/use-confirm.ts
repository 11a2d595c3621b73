import { useTranslation } from 'react-i18next';
import { useServices } from '../context/services-context';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that confirms an irreversible action in a system dialog. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const { systemUi } = useServices().adapters;
  return async ({ title, message, confirmLabel, cancelLabel = t('common.cancel') }) => {
    const buttons = [
      { value: false, label: cancelLabel, style: 'cancel' as const },
      { value: true, label: confirmLabel, style: 'destructive' as const },
    ];
    return (await systemUi.showDialog({ title, message, buttons })) === true;
  };
}
