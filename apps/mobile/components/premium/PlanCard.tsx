import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import type { Offer } from '../../lib/platform/billing/types';
import { radii } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { offer: Offer; chosen: boolean; disabled: boolean; onPress: () => void };

export function PlanCard({
  offer: { plan, price, trialDays },
  chosen,
  ...press
}: Props): ReactNode {
  const { card, hairline, selected, tones } = usePalette();
  const colours = chosen
    ? { backgroundColor: selected, borderColor: tones.brand.accent }
    : { backgroundColor: card, borderColor: hairline };
  const tone = chosen ? 'brand' : 'secondary';
  return (
    <Touchable role="radio" aria-checked={chosen} {...press} style={[styles.card, colours]}>
      <Text variant="label" weight={600} tone={tone} centred>
        {strings.premium.plans[plan]}
      </Text>
      <Text variant="heading" centred>
        {price}
      </Text>
      <Text variant="detail" tone={tone} centred>
        {strings.premium.billed[plan]}
      </Text>
      {trialDays > 0 && (
        <Text variant="caption" weight={700} tone="success" centred>
          {strings.premium.trial(trialDays)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: 12,
    paddingHorizontal: 6,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
});
