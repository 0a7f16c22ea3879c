import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DrawerMenu } from '../../components/drawer/DrawerMenu';
import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { fixedColours } from '../../lib/theme/tokens';

export default function DrawerLayout(): ReactNode {
  const { page } = usePalette();
  const { width } = useWindowDimensions();
  return (
    <Drawer
      drawerContent={({ navigation }) => <DrawerMenu onClose={() => navigation.closeDrawer()} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: Math.min(width * 0.78, 300), backgroundColor: page },
        sceneStyle: { backgroundColor: page },
        overlayColor: fixedColours.scrim,
        overlayAccessibilityLabel: strings.common.closeMenu,
      }}
    />
  );
}
