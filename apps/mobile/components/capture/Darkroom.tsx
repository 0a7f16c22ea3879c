import { Stack, useFocusEffect, useIsFocused, useNavigation } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';

import { AppearanceProvider } from '../../context/AppearanceContext';
import { useCovered } from '../../context/CoveredContext';
import { usePromptState } from '../../context/PromptsContext';

type Props = { children: ReactNode };

/** The camera and Crop/adjust are dark whatever the appearance, and so are their prompts. */
export function Darkroom({ children }: Props): ReactNode {
  const [focused, covered] = [useIsFocused(), useCovered()];

  // A handle at the left edge must not be taken for a swipe back, out of here or of the document.
  const outer = useNavigation().getParent();
  useEffect(() => {
    outer?.setOptions({ gestureEnabled: false });
    return () => outer?.setOptions({ gestureEnabled: true });
  }, [outer]);

  useFocusEffect(usePromptState(({ darken }) => darken));
  return (
    <AppearanceProvider choice="dark">
      <Stack.Screen options={{ gestureEnabled: false }} />
      {focused && !covered && <StatusBar style="light" />}
      {children}
    </AppearanceProvider>
  );
}
