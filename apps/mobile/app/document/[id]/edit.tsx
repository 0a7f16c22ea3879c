import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditPage } from '../../../components/adjust/EditPage';
import { Darkroom } from '../../../components/capture/Darkroom';

export default function EditPageRoute(): ReactNode {
  const { page } = useLocalSearchParams<{ page?: string }>();
  return (
    <Darkroom>
      <EditPage pageId={page} />
    </Darkroom>
  );
}
