import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppearanceProvider } from '../../context/AppearanceContext';
import { PreferencesContext } from '../../context/PreferencesContext';
import { useServices } from '../../context/ServicesContext';
import { StandingContext } from '../../context/StandingContext';
import { useStoredValue } from '../../hooks/useStoredValue';
import { logFault } from '../../lib/platform/log';

type Props = { children: ReactNode };

const typefaces = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync().catch(logFault);

/** Keeps the splash up until the fonts, the settings and the entitlement are in. */
export function Startup({ children }: Props): ReactNode {
  const services = useServices();
  const [fontsLoaded, fontError] = useFonts(typefaces);
  const { data: preferences, error: preferencesError } = useStoredValue(services.preferences);
  const { data: standing, error: standingError } = useStoredValue(services.membership.standing);
  const ready = (fontsLoaded || fontError !== null) && preferences && standing;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  // Going on with default settings would open an app whose lock is on.
  const failure = preferencesError ?? standingError;
  if (failure) throw failure;
  if (!ready) return null;
  return (
    <PreferencesContext value={preferences}>
      <StandingContext value={standing}>
        <AppearanceProvider choice={preferences.appearance}>{children}</AppearanceProvider>
      </StandingContext>
    </PreferencesContext>
  );
}
