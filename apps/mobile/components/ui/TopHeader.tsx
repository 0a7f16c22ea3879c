import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../lib/i18n';
import { Badge } from './Badge';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useRoom } from './useRoom';

type Props = { title: string; logo?: ReactNode; count?: number; actions?: ReactNode };

/** The header of a screen in the drawer. */
export function TopHeader({ title, logo, count, actions }: Props): ReactNode {
  const navigation = useNavigation();
  const { wide } = useRoom();
  return (
    <HeaderBar>
      {!wide && (
        <IconButton
          icon="menu"
          label={strings.common.openMenu}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      )}
      <View style={[styles.identity, wide && styles.inset]}>
        {!wide && logo}
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {count ? <Badge label={String(count)} /> : null}
      </View>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 2 },
  inset: { paddingLeft: 11 },
  title: { flexShrink: 1 },
});
