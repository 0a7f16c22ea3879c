import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { DocumentGate } from '../../../components/protection/DocumentGate';
import { ScreenStack } from '../../../components/shell/ScreenStack';

export default function DocumentLayout(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <DocumentGate key={id} id={id}>
      <ScreenStack />
    </DocumentGate>
  );
}
