import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SignEditor } from '../../../components/sign/SignEditor';

export default function SignRoute(): ReactNode {
  const { page } = useLocalSearchParams<{ page?: string }>();
  return <SignEditor pageId={page} />;
}
