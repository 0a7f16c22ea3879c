import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PREMIUM_FEATURES, type PremiumFeature } from '../../lib/features/premium/standing';
import { strings } from '../../lib/i18n';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';

type Props = { wanted?: PremiumFeature };

const emblems: Record<PremiumFeature, { icon: IconName; tone: Tone }> = {
  recognition: { icon: 'text-recognition', tone: 'text' },
  batch: { icon: 'layers-triple-outline', tone: 'edit' },
  fax: { icon: 'fax', tone: 'fax' },
  password: { icon: 'lock-outline', tone: 'protect' },
  noFooter: { icon: 'page-layout-footer', tone: 'sign' },
};

export function Benefits({ wanted }: Props): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {PREMIUM_FEATURES.map((feature) => (
        <View key={feature} role="listitem" style={styles.row}>
          <Tile size={32} {...emblems[feature]} />
          <Text weight={feature === wanted ? 700 : 500} style={styles.label}>
            {strings.premium.features[feature]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
});
