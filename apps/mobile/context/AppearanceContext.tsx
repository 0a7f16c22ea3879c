import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Palette, type Scheme } from '../lib/theme/tokens';

const AppearanceContext = createContext(palettes.light);

type Props = { choice: Scheme | 'system'; children: ReactNode };

/** May be nested: the camera and the crop screen are dark whatever the user chose. */
export function AppearanceProvider({ choice, children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = palettes[choice === 'system' ? system : choice];
  return <AppearanceContext value={palette}>{children}</AppearanceContext>;
}

export function usePalette(): Palette {
  return use(AppearanceContext);
}
