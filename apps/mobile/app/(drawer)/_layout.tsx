import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DrawerMenu } from '../../components/drawer/DrawerMenu';
import { useRoom } from '../../components/ui/useRoom';
import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { fixedColours } from '../../lib/theme/tokens';

export default function DrawerLayout(): ReactNode {
  const { page, hairline } = usePalette();
  const { width } = useWindowDimensions();
  const { wide } = useRoom();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerType: wide ? 'permanent' : 'front',
        drawerStyle: {
          width: wide ? 260 : Math.min(width * 0.78, 300),
          backgroundColor: page,
          borderRightColor: hairline,
        },
        sceneStyle: { backgroundColor: page },
        overlayColor: fixedColours.scrim,
        overlayAccessibilityLabel: strings.common.closeMenu,
      }}
    />
  );
}
