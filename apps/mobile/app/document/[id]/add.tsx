import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { Scanner } from '../../../components/capture/Scanner';
import { useOpenDocument } from '../../../context/OpenDocumentContext';

export default function AddPagesRoute(): ReactNode {
  const { id, pages } = useOpenDocument();
  const params = useLocalSearchParams<{ retake?: string }>();
  const retake = pages.find((page) => page.id === params.retake);
  return <Scanner documentId={id} retake={retake} earlierPages={pages.length - (retake ? 1 : 0)} />;
}
