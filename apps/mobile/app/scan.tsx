import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Scanner } from '../components/capture/Scanner';

export default function ScanRoute(): ReactNode {
  const { folder } = useLocalSearchParams<{ folder?: string }>();
  return <Scanner folder={folder || undefined} />;
}
