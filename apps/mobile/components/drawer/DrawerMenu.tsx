import { router, usePathname } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { appVersion } from '../../lib/platform/appVersion';
import { sizes } from '../../lib/theme/tokens';
import { layout } from '../ui/layout';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';
import { Underlay } from '../ui/Underlay';
import { useRoom } from '../ui/useRoom';
import { destinations } from './destinations';
import { DrawerRow } from './DrawerRow';

type Props = { onClose: () => void };

export function DrawerMenu({ onClose }: Props): ReactNode {
  const { hairline } = usePalette();
  const path = usePathname();
  const closed = useDrawerStatus() === 'closed';
  const { wide } = useRoom();
  return (
    <Underlay covered={closed && !wide}>
      <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={layout.fill}>
        <View style={[layout.row, styles.brand, { borderColor: hairline }]}>
          <Logo size={42} />
          <View style={layout.fill}>
            <Text variant="heading">{strings.common.appName}</Text>
            <Text variant="detail" tone="secondary">
              {strings.common.tagline}
            </Text>
          </View>
        </View>
        <ScrollView contentContainerStyle={styles.rows}>
          {destinations.map((destination) => (
            <DrawerRow
              key={destination.path}
              destination={destination}
              active={destination.path === path}
              onPress={() => {
                onClose();
                router.navigate(destination.path);
              }}
            />
          ))}
        </ScrollView>
        <Text variant="caption" tone="secondary" centred style={styles.version}>
          {strings.settings.version(appVersion)}
        </Text>
      </SafeAreaView>
    </Underlay>
  );
}

const styles = StyleSheet.create({
  brand: { marginHorizontal: sizes.gutter, paddingVertical: 20, borderBottomWidth: 1 },
  rows: { gap: 2, padding: 12 },
  version: { padding: sizes.gutter },
});
