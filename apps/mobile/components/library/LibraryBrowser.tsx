import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LibraryView } from '../../hooks/useLibraryView';
import { useSelection } from '../../hooks/useSelection';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { sizes } from '../../lib/theme/tokens';
import { FaxBanner } from '../fax/FaxBanner';
import { layout } from '../ui/layout';
import { Measured } from '../ui/Measured';
import { DocumentGrid } from './DocumentGrid';
import { DocumentMenu } from './DocumentMenu';
import { FolderChips } from './FolderChips';
import { GridControls } from './GridControls';
import { LibraryHeader } from './LibraryHeader';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { openDocument } from './openDocument';
import { ScanButton } from './ScanButton';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';
import { UnreadableBanner } from './UnreadableBanner';

type Props = { view: LibraryView; onSearch: () => void };

export function LibraryBrowser({ view, onSearch }: Props): ReactNode {
  const { shown, folders, folder, order } = view;
  const screenSize = useWindowDimensions();
  const selection = useSelection(shown);
  const [selecting, setSelecting] = useState(false);
  const [menuFor, setMenuFor] = useState<DocumentSummary | null>(null);

  function stopSelecting(): void {
    setSelecting(false);
    selection.clear();
  }

  return (
    <>
      {selecting ? (
        <SelectionHeader selection={selection} onDone={stopSelecting} />
      ) : (
        <LibraryHeader count={shown.length} folder={folder} onSearch={onSearch} />
      )}
      <View style={styles.banners}>
        <View />
        <UnreadableBanner ids={view.unreadable} />
        <FaxBanner />
      </View>
      <View style={layout.fill}>
        {view.loading || view.error || shown.length === 0 ? (
          <LibraryPlaceholder view={view} />
        ) : (
          <>
            {folders.length > 0 && <FolderChips view={view} />}
            <GridControls view={view} onSelect={selecting ? undefined : () => setSelecting(true)} />
            <Measured guess={screenSize}>
              {(size) => (
                <DocumentGrid
                  key={`${order}/${folder}`}
                  size={size}
                  documents={shown}
                  selected={selecting ? selection.ids : undefined}
                  onPress={selecting ? selection.toggle : openDocument}
                  onMenu={setMenuFor}
                />
              )}
            </Measured>
          </>
        )}
        {!selecting && <ScanButton folder={folder} />}
      </View>
      {selecting && <SelectionBar documents={selection.items} onDone={stopSelecting} />}
      {menuFor && (
        <DocumentMenu
          summary={menuFor}
          onSelect={() => {
            setSelecting(true);
            selection.toggle(menuFor.id);
          }}
          onClose={() => setMenuFor(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // With an empty first child, the gap comes above each banner and is gone when there is none.
  banners: { gap: 12, paddingHorizontal: sizes.gutter },
});
