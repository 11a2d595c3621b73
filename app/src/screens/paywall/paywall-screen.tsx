import { Image } from 'expo-image';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import CarFront from 'lucide-react-native/icons/car-front';
import Plane from 'lucide-react-native/icons/plane';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import appIcon from '../../../assets/icon.png';
import { isAwaitingConfirmation } from '../../features/subscription/offline-grace';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { RADIUS, SPACING } from '../../ui/theme';
import { useServices } from '../shared/context/services-context';
import { PurchaseControls } from './purchase-controls';

const BENEFITS = [
  ['gapless', AudioWaveform],
  ['offline', Plane],
  ['everywhere', CarFront],
  ['private', ShieldCheck],
] as const;

/** In a shorter window the purchase button comes before the benefits, so that it is in view. */
const BENEFITS_FIRST_MIN_HEIGHT = 720;

export function PaywallScreen() {
  const { t } = useTranslation();
  const services = useServices();
  const entitlement = useStore(services.entitlement);
  const { height, fontScale } = useWindowDimensions();
  const isNewUser = entitlement.expiresAtMs === null;
  const returningHeadline = isAwaitingConfirmation(entitlement, services.adapters.clock.getNowMs())
    ? t('subscription.unconfirmedHeadline')
    : t('subscription.expiredHeadline');

  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <ScrollScreen>
        <View style={styles.content}>
          <View style={styles.hero}>
            <Image aria-hidden source={appIcon} style={styles.icon} />
            <AppText role="heading" variant="display" isCentered>
              {isNewUser ? t('subscription.headline') : returningHeadline}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {t(isNewUser ? 'subscription.tagline' : 'subscription.expiredTagline')}
            </AppText>
          </View>
          <View style={[styles.offer, height / fontScale < BENEFITS_FIRST_MIN_HEIGHT && styles.reversed]}>
            <View>
              {BENEFITS.map(([key, icon]) => (
                <ListRow
                  key={key}
                  icon={icon}
                  title={t(`subscription.${key}Benefit`)}
                  subtitle={t(`subscription.${key}Detail`)}
                />
              ))}
            </View>
            <PurchaseControls />
          </View>
        </View>
      </ScrollScreen>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  offer: { gap: SPACING.xl },
  reversed: { flexDirection: 'column-reverse' },
  hero: { alignItems: 'center', gap: SPACING.sm },
  icon: { width: 88, height: 88, marginBottom: SPACING.md, borderRadius: RADIUS.lg },
});
