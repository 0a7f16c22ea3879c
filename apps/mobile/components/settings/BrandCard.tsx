import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../lib/i18n';
import { appVersion } from '../../lib/platform/appVersion';
import { fixedColours, palettes, radii } from '../../lib/theme/tokens';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function BrandCard(): ReactNode {
  const ink = fixedColours.onSolid;
  return (
    <View style={[layout.row, styles.card]}>
      <Logo size={64} />
      <View style={layout.fill}>
        <Text variant="heading" colour={ink}>
          {strings.common.appName}
        </Text>
        <Text variant="detail" colour={ink}>
          {strings.settings.promise}
        </Text>
        <Text variant="detail" colour={ink}>
          {strings.settings.version(appVersion)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 8,
    padding: 12,
    borderRadius: radii.card,
    backgroundColor: palettes.light.tones.brand.solid,
  },
});
