import CreditCard from 'lucide-react-native/icons/credit-card';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Settings } from '../../features/settings/settings';
import { joinDetails } from '../../i18n/format-values';
import { AppText } from '../../ui/app-text';
import { LinkRow, ListRow, OptionRow, SwitchRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { useAppNavigation } from '../routes';
import { useRunAction } from '../shared/actions/use-run-action';
import { useActiveServer, useServices } from '../shared/context/services-context';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { adapters, entitlement, servers, settings } = useServices();
  const server = useStore(servers.store, useActiveServer().session.getServer);
  const isInTrial = useStore(entitlement, (state) => state.inTrial);
  const { mobileStreamMode, downloadQuality, isDownloadWifiOnly } = useStore(settings.store);
  const runAction = useRunAction();
  const updateSettings = (changes: Partial<Settings>) => runAction(settings.updateValues(changes));

  return (
    <ScrollScreen>
      <Section>
        <LinkRow
          icon={Server}
          title={t('servers.title')}
          subtitle={joinDetails([server.name, server.userName])}
          onPress={() => navigation.navigate('ServerList')}
        />
        <LinkRow
          icon={CreditCard}
          title={t('subscription.title')}
          subtitle={t(isInTrial ? 'subscription.trialState' : 'subscription.activeState')}
          onPress={() => navigation.navigate('Subscription')}
        />
      </Section>
      <Section title={t('settings.mobileStreaming')}>
        {(['direct', 'hls'] as const).map((mode) => (
          <OptionRow
            key={mode}
            title={t(`settings.${mode}`)}
            subtitle={t(`settings.${mode}Hint`)}
            isSelected={mode === mobileStreamMode}
            onPress={() => updateSettings({ mobileStreamMode: mode })}
          />
        ))}
      </Section>
      <Section title={t('settings.downloadQuality')}>
        {(['original', 'aac256'] as const).map((quality) => (
          <OptionRow
            key={quality}
            title={t(`settings.${quality}`)}
            subtitle={t(`settings.${quality}Hint`)}
            isSelected={quality === downloadQuality}
            onPress={() => updateSettings({ downloadQuality: quality })}
          />
        ))}
      </Section>
      <Section>
        <SwitchRow
          title={t('settings.wifiOnly')}
          isOn={isDownloadWifiOnly}
          onChange={(isOn) => updateSettings({ isDownloadWifiOnly: isOn })}
        />
      </Section>
      <Section footer={t('settings.about', { version: adapters.deviceInfo.appVersion })}>
        <ListRow
          title={t('settings.language')}
          subtitle={t('settings.languageHint')}
          trailing={<AppText color="secondaryText">{t('settings.languageName')}</AppText>}
        />
      </Section>
    </ScrollScreen>
  );
}
