import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../ui/toast';
import { useRunAction } from './use-run-action';

/** Returns a function that passes loaded track row ids to `action`, or says that there are none. */
export function useTrackAction() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const showToast = useShowToast();
  return (pendingRowIds: Promise<number[]>, action: (trackRowIds: number[]) => void) =>
    runAction(
      pendingRowIds.then((rowIds) => {
        if (rowIds.length > 0) {
          action(rowIds);
        } else {
          showToast({ message: t('playback.nothingToPlay') });
        }
      }),
    );
}
