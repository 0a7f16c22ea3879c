import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DocumentHeader } from '../../../components/document/DocumentHeader';
import { DocumentNotice } from '../../../components/document/DocumentNotice';
import { DocumentToolbar } from '../../../components/document/DocumentToolbar';
import { Filmstrip } from '../../../components/document/Filmstrip';
import { Pager } from '../../../components/document/Pager';
import { ExportSheet } from '../../../components/export/ExportSheet';
import { layout } from '../../../components/ui/layout';
import { Measured } from '../../../components/ui/Measured';
import { Screen } from '../../../components/ui/Screen';
import { usePalette } from '../../../context/AppearanceContext';
import { useOpenDocument } from '../../../context/OpenDocumentContext';
import { useCurrentPage } from '../../../hooks/useCurrentPage';

export default function DocumentRoute(): ReactNode {
  const { page, find } = useLocalSearchParams<{ page?: string; find?: string }>();
  const { desk } = usePalette();
  const { id, pages, pageOrder } = useOpenDocument();
  const [index, turnTo] = useCurrentPage(pageOrder, page);
  const setIndex = useCallback(
    (next: number) => {
      turnTo(next);
      // Cleared, so that a tool can come back naming the same page again.
      if (page) router.setParams({ page: undefined });
    },
    [turnTo, page],
  );
  const [exporting, setExporting] = useState<'share' | 'print' | null>(null);
  return (
    <Screen>
      <DocumentHeader index={index} onShare={() => setExporting('share')} />
      <DocumentNotice page={pages[index]} />
      <View style={[layout.fill, { backgroundColor: desk }]}>
        <Measured>
          {(size) => (
            <Pager
              key={[size.width, ...pageOrder].join()}
              pages={pages}
              index={index}
              size={size}
              find={find}
              onChange={setIndex}
            />
          )}
        </Measured>
        {pages.length > 1 && <Filmstrip pages={pages} index={index} onChange={setIndex} />}
      </View>
      <DocumentToolbar index={index} onPrint={() => setExporting('print')} />
      {exporting && (
        <ExportSheet documentIds={[id]} purpose={exporting} onClose={() => setExporting(null)} />
      )}
    </Screen>
  );
}
