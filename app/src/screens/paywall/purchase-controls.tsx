import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Offer, PurchaseResult } from '../../adapters/entitlement-service';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/theme';
import { useRunAction } from '../shared/actions/use-run-action';
import { useServices } from '../shared/context/services-context';

type StoreAction = 'startTrial' | 'restore';

export function PurchaseControls() {
  const { t } = useTranslation();
  const { adapters, entitlementService } = useServices();
  const runAction = useRunAction();
  const offerQuery = useQuery({
    queryKey: ['offer'],
    queryFn: () => entitlementService.getOffer().catch(() => null),
    gcTime: 0,
  });
  const offer = offerQuery.data;
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [lastResult, setLastResult] = useState<PurchaseResult | null>(null);
  const result: PurchaseResult | null = lastResult ?? (offer === null ? { type: 'storeUnavailable' } : null);

  function runStoreAction(action: StoreAction): void {
    setRunningAction(action);
    setLastResult(null);
    runAction(
      entitlementService[action]()
        .then(setLastResult)
        .finally(() => setRunningAction(null)),
    );
  }

  function describeOffer({ localizedPrice: price, trialPeriod }: Offer): string {
    const trial = trialPeriod && t(`subscription.${trialPeriod.unit}Trial`, { count: trialPeriod.count });
    return trial ? t('subscription.trialOffer', { trial, price }) : t('subscription.yearlyOffer', { price });
  }

  return (
    <View style={styles.controls}>
      {result && (
        <View role="alert" style={styles.result}>
          <Banner
            icon={Info}
            message={
              result.type === 'refused'
                ? t('subscription.refused', { storeMessage: result.storeMessage })
                : t(`subscription.${result.type}`)
            }
          />
        </View>
      )}
      {offer && (
        <AppText variant="headline" isCentered style={styles.offer}>
          {describeOffer(offer)}
        </AppText>
      )}
      {offer === null ? (
        <Button label={t('common.retry')} isBusy={offerQuery.isFetching} onPress={() => void offerQuery.refetch()} />
      ) : (
        <Button
          label={t(offer?.trialPeriod ? 'subscription.startTrial' : 'subscription.subscribe')}
          isBusy={!offer || runningAction === 'startTrial'}
          disabled={runningAction === 'restore'}
          onPress={() => runStoreAction('startTrial')}
        />
      )}
      <Button
        variant="text"
        label={t('subscription.restore')}
        isBusy={runningAction === 'restore'}
        disabled={runningAction === 'startTrial'}
        onPress={() => runStoreAction('restore')}
      />
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('subscription.renewalTerms')}
      </AppText>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const)
          .filter((page) => entitlementService.links[`${page}Url`] !== '')
          .map((page) => (
            <Button
              key={page}
              variant="text"
              label={t(`subscription.${page}`)}
              onPress={() => runAction(adapters.systemUi.openUrl(entitlementService.links[`${page}Url`]))}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
  result: { marginHorizontal: -SPACING.lg, marginBottom: SPACING.sm },
  offer: { marginBottom: SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.xl },
});
