import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { LibraryView } from '../../hooks/useLibraryView';
import { usePdfPicker } from '../../hooks/usePdfImport';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';

type Props = { view: LibraryView };

/** Stands in for the grid. A fault must never look like an empty library. */
export function LibraryPlaceholder({
  view: { loading, error, retry, unreadable, folder },
}: Props): ReactNode {
  const importPdf = usePdfPicker(folder);
  if (loading) return <LoadingState />;
  if (!error && unreadable.length > 0) return null;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {error ? (
        <ErrorState title={strings.library.cannotOpen} error={error} onRetry={retry} />
      ) : (
        <EmptyState icon="line-scan" title={strings.common.tagline} message={strings.library.empty}>
          <Button
            variant="quiet"
            icon="file-upload-outline"
            label={strings.intake.importPdf}
            onPress={importPdf}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: 72 } });
