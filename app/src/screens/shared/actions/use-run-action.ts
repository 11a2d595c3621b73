import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../ui/toast';
import { isAbortError } from '../../../utilities/abort-error';
import { useServices } from '../context/services-context';
import { getErrorMessage } from './get-error-message';

/** Returns a function that takes the work started by a press, and tells the user if it fails. */
export function useRunAction(): (action: Promise<unknown>) => void {
  const { t } = useTranslation();
  const { logError } = useServices().adapters;
  const showToast = useShowToast();

  return useCallback(
    (action) => {
      action.catch((error: unknown) => {
        const message = getErrorMessage(t, error);
        if (message !== null) {
          showToast({ message });
        } else if (!isAbortError(error)) {
          logError(error);
          showToast({ message: t('common.actionFailed') });
        }
      });
    },
    [logError, showToast, t],
  );
}
