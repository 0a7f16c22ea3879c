import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCheckout, useOffers } from '../../hooks/usePurchase';
import type { PremiumFeature } from '../../lib/features/premium/standing';
import { strings } from '../../lib/i18n';
import type { Billing, Offer, Plan } from '../../lib/platform/billing/types';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { LoadingState } from '../ui/LoadingState';
import { Text } from '../ui/Text';
import { PlanCard } from './PlanCard';
import { PremiumFrame } from './PremiumFrame';

type Props = { billing: Billing; wanted?: PremiumFeature };

const words = strings.premium;

function termsOf({ plan, price, trialDays }: Offer): string {
  if (plan === 'lifetime') return words.lifetimeTerms(price);
  const billed = words.billed[plan];
  return trialDays > 0
    ? words.trialTerms(trialDays, price, billed)
    : words.renewalTerms(price, billed);
}

function actionOf({ plan, price, trialDays }: Offer): string {
  return trialDays > 0 ? words.startTrial(trialDays) : words.buy(price, words.billed[plan]);
}

export function Paywall({ billing, wanted }: Props): ReactNode {
  const { data: offers = [], isFetching, refetch } = useOffers(billing);
  const { mutate, isPending, variables, data: outcome, error } = useCheckout(billing);
  const [plan, setPlan] = useState<Plan>('yearly');
  const chosen = offers.find((offer) => offer.plan === plan) ?? offers.at(0);

  const footer = (
    <>
      {error && <Banner tone="danger" message={words.refused(error.message)} />}
      {(outcome === 'pending' || outcome === 'nothingToRestore') && (
        <Banner tone="warning" message={words[outcome]} />
      )}
      {chosen && (
        <Button
          label={actionOf(chosen)}
          busy={isPending && variables !== 'restore'}
          disabled={isPending}
          onPress={() => mutate(chosen.plan)}
        />
      )}
      <Button
        variant="quiet"
        label={words.restore}
        busy={isPending && variables === 'restore'}
        disabled={isPending}
        onPress={() => mutate('restore')}
      />
    </>
  );

  return (
    <PremiumFrame wanted={wanted} footer={footer}>
      {chosen && (
        <View style={styles.choice}>
          <View role="radiogroup" aria-label={words.plansLabel} style={styles.plans}>
            {offers.map((offer) => (
              <PlanCard
                key={offer.plan}
                offer={offer}
                chosen={offer === chosen}
                disabled={isPending}
                onPress={() => setPlan(offer.plan)}
              />
            ))}
          </View>
          <Text variant="detail" tone="secondary" centred>
            {termsOf(chosen)}
          </Text>
        </View>
      )}
      {!chosen && isFetching && <LoadingState />}
      {!chosen && !isFetching && (
        <Banner
          tone="warning"
          message={words.noPlans}
          action={{ label: strings.common.retry, onPress: () => void refetch() }}
        />
      )}
    </PremiumFrame>
  );
}

const styles = StyleSheet.create({
  choice: { gap: 10 },
  plans: { flexDirection: 'row', gap: 8 },
});
