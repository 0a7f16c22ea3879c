import { useWindowDimensions } from 'react-native';

/** A tall window can spare height for comfort. A wide one keeps the drawer open beside the screen. */
export function useRoom(): { tall: boolean; wide: boolean } {
  const { width, height } = useWindowDimensions();
  return { tall: height >= 720, wide: width >= 1000 };
}
