import type { ProductSubscriptionAndroid, ProductSubscriptionIOS, SubscriptionOffer } from 'expo-iap';
import type { Offer } from '../entitlement-service';

const PERIOD_UNITS = [
  ['D', 'day'],
  ['W', 'week'],
  ['M', 'month'],
  ['Y', 'year'],
] as const;

interface GoogleOffer {
  offer: Offer;
  offerToken: string;
}

/** Parses an ISO 8601 period of Google Play, such as `P2W` or `P4W2D`. */
function parseBillingPeriod(billingPeriod: string): Offer['trialPeriod'] {
  const weeksAndDays = /^P(\d+)W(\d+)D$/.exec(billingPeriod);
  if (weeksAndDays) {
    return { count: Number(weeksAndDays[1]) * 7 + Number(weeksAndDays[2]), unit: 'day' };
  }
  const [, count, designator] = /^P(\d+)([DWMY])$/.exec(billingPeriod) ?? [];
  const unit = PERIOD_UNITS.find(([unitDesignator]) => unitDesignator === designator)?.[1];
  return unit ? { count: Number(count), unit } : null;
}

function parseGoogleOffer({ pricingPhasesAndroid, offerTokenAndroid }: SubscriptionOffer): GoogleOffer | null {
  const phases = pricingPhasesAndroid?.pricingPhaseList ?? [];
  const recurringPhase = phases.at(-1);
  if (!offerTokenAndroid || recurringPhase?.billingPeriod !== 'P1Y') {
    return null;
  }
  const freePhase = phases.find((phase) => Number(phase.priceAmountMicros) === 0);
  const trialPeriod = freePhase ? parseBillingPeriod(freePhase.billingPeriod) : null;
  return { offer: { localizedPrice: recurringPhase.formattedPrice, trialPeriod }, offerToken: offerTokenAndroid };
}

/** Prefers an offer with a trial. Google Play lists only the offers for which the user is eligible. */
export function selectGoogleOffer(product: ProductSubscriptionAndroid): GoogleOffer {
  const yearlyOffers = product.subscriptionOffers.flatMap((offer) => parseGoogleOffer(offer) ?? []);
  const selectedOffer = yearlyOffers.find(({ offer }) => offer.trialPeriod) ?? yearlyOffers[0];
  if (!selectedOffer) {
    throw new Error(`Product ${product.id} has no base plan with billingPeriod P1Y`);
  }
  return selectedOffer;
}

/** Returns the product's trial, whether or not the user is eligible for it. */
export function getAppleTrialPeriod(product: ProductSubscriptionIOS): Offer['trialPeriod'] {
  const trial = product.subscriptionOffers?.find(
    (offer) => offer.type === 'introductory' && offer.paymentMode === 'free-trial',
  );
  if (!trial?.period || trial.period.unit === 'unknown') {
    return null;
  }
  return { count: trial.period.value * (trial.periodCount ?? 1), unit: trial.period.unit };
}
