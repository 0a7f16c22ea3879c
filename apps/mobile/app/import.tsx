import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportScreen } from '../components/intake/ImportScreen';

export default function ImportRoute(): ReactNode {
  const { share } = useLocalSearchParams<{ share?: string }>();
  return <ImportScreen key={share} />;
}
