import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LinkRow, ListRow } from '../../ui/list-row';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Section } from '../../ui/section';
import { useRunAction } from '../shared/actions/use-run-action';
import { useServices } from '../shared/context/services-context';
import { GoOnlineBanner } from '../shared/status/go-online-banner';

export function SubscriptionScreen() {
  const { t } = useTranslation();
  const { adapters, entitlement, entitlementService } = useServices();
  const { inTrial, expiresAtMs } = useStore(entitlement);
  const runAction = useRunAction();
  return (
    <>
      <GoOnlineBanner />
      <ScrollScreen>
        <Section footer={t('subscription.renewalTerms')}>
          <ListRow
            icon={BadgeCheck}
            title={t(inTrial ? 'subscription.trialState' : 'subscription.activeState')}
            subtitle={expiresAtMs === null ? undefined : t('subscription.validUntil', { date: new Date(expiresAtMs) })}
          />
        </Section>
        <Section>
          {(['manage', 'terms', 'privacy'] as const)
            .filter((page) => entitlementService.links[`${page}Url`] !== '')
            .map((page) => (
              <LinkRow
                key={page}
                role="link"
                title={t(`subscription.${page}`)}
                onPress={() => runAction(adapters.systemUi.openUrl(entitlementService.links[`${page}Url`]))}
              />
            ))}
        </Section>
      </ScrollScreen>
    </>
  );
}
