import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePrompts } from '../../context/PromptsContext';
import { usePdfImport, type ImportOutcome } from '../../hooks/usePdfImport';
import { useScanPhotos } from '../../hooks/useScanSession';
import { explain } from '../../lib/features/explain';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { goBack } from '../ui/goBack';
import { LoadingState } from '../ui/LoadingState';
import { ToolScreen } from '../ui/ToolScreen';
import { ImportedFile } from './ImportedFile';

const words = strings.intake;

export function ImportScreen(): ReactNode {
  const { toast } = usePrompts();
  const scanPhotos = useScanPhotos();
  const { rows, outcome, error, cancel } = usePdfImport(leave);

  function leave({ rows: ended, arrival }: ImportOutcome): void {
    const ids = ended.flatMap(({ documentId }) => documentId ?? []);
    if (ids.length === 1 && 'folder' in arrival.destination) {
      router.replace(`/document/${ids[0]}`);
    } else {
      if (ids.length > 0) toast({ message: words.allImported(ids.length), tone: 'success' });
      goBack();
    }
    if (arrival.images.length > 0) scanPhotos(arrival.images);
  }

  const footer =
    outcome || error ? (
      <Button label={strings.common.done} onPress={() => (outcome ? leave(outcome) : goBack())} />
    ) : (
      <Button variant="outline" label={strings.common.cancel} onPress={cancel} />
    );
  return (
    <ToolScreen
      title={words.importPdf}
      subtitle={words.subtitle}
      icon="file-upload-outline"
      footer={footer}
    >
      {error && <Banner tone="danger" message={explain(error)} />}
      {!error && rows.length === 0 && <LoadingState />}
      {rows.map((row, index) => (
        <ImportedFile key={index} row={row} />
      ))}
    </ToolScreen>
  );
}
