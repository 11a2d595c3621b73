import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { SleepTimerRequest } from '../../features/playback/playback-service';
import { formatDuration } from '../../i18n/format-values';
import { ListRow, OptionRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { MINUTE_MS } from '../../utilities/time-units';
import type { RootScreenProps } from '../routes';
import { useActiveServer } from '../shared/context/services-context';

const DURATIONS_MINUTES = [5, 15, 30, 45, 60, 90];

export function SleepTimerSheet({ navigation }: RootScreenProps<'SleepTimer'>) {
  const { t } = useTranslation();
  const { playback } = useActiveServer();
  const sleepTimer = useStore(playback.store, (state) => state.sleepTimer);

  function selectTimer(request: SleepTimerRequest | null): void {
    playback.setSleepTimer(request);
    navigation.goBack();
  }

  return (
    <Sheet header={t('playback.sleepTimer')}>
      {sleepTimer?.type === 'duration' && (
        <OptionRow isSelected title={t('playback.stopsAt', { date: new Date(sleepTimer.endsAtMs) })} />
      )}
      <OptionRow
        title={t('playback.sleepTimerOff')}
        isSelected={sleepTimer === null}
        onPress={() => selectTimer(null)}
      />
      {DURATIONS_MINUTES.map((durationMinutes) => (
        <ListRow
          key={durationMinutes}
          title={formatDuration(t, durationMinutes * MINUTE_MS)}
          onPress={() => selectTimer({ type: 'duration', durationMinutes })}
        />
      ))}
      <OptionRow
        title={t('playback.endOfTrack')}
        isSelected={sleepTimer?.type === 'endOfTrack'}
        onPress={() => selectTimer({ type: 'endOfTrack' })}
      />
    </Sheet>
  );
}
