import Smartphone from 'lucide-react-native/icons/smartphone';
import Speaker from 'lucide-react-native/icons/speaker';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { OptionRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { SPACING, usePalette } from '../../ui/theme';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer, useServices } from '../shared/context/services-context';
import { VolumeSlider } from './volume-slider';

export function CastPickerSheet() {
  const { t } = useTranslation();
  const { backgroundTaskRunner, systemUi } = useServices().adapters;
  const { casting } = useActiveServer();
  const { targets, discoveryStatus, activeTargetId, connectingTargetId, volume } = useStore(casting.store);
  const runAction = useRunAction();
  const spinner = <ActivityIndicator color={usePalette().secondaryText} />;
  useEffect(() => casting.startDiscovery(), [casting]);

  return (
    <Sheet header={t('casting.title')}>
      {[{ id: null, name: t('casting.thisPhone') }, ...targets].map(({ id, name }) => (
        <OptionRow
          key={id}
          icon={id === null ? Smartphone : Speaker}
          title={name}
          isSelected={id === activeTargetId}
          onPress={() => runAction(casting.selectTarget(id))}
          {...(id !== null && id === connectingTargetId && { trailing: spinner })}
        />
      ))}
      <View style={styles.footer}>
        {volume !== null && <VolumeSlider volume={volume} onChange={casting.setVolume} />}
        {(discoveryStatus !== 'idle' || targets.length === 0) && (
          <View style={styles.status}>
            {discoveryStatus === 'searching' && spinner}
            <AppText color="secondaryText" style={styles.statusText}>
              {t(discoveryStatus === 'idle' ? 'casting.noneFound' : `casting.${discoveryStatus}`)}
            </AppText>
          </View>
        )}
        {discoveryStatus === 'permissionDenied' && (
          <Button label={t('casting.openSettings')} onPress={() => runAction(systemUi.openAppSettings())} />
        )}
        {!backgroundTaskRunner.canRunIndefinitely && (
          <AppText variant="caption" color="secondaryText">
            {t('casting.suspensionLimit')}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.lg, padding: SPACING.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  statusText: { flex: 1 },
});
