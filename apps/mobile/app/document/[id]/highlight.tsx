import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { HighlightEditor } from '../../../components/highlight/HighlightEditor';

export default function HighlightRoute(): ReactNode {
  const { page } = useLocalSearchParams<{ page?: string }>();
  return <HighlightEditor pageId={page} />;
}
