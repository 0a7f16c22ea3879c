import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { strings } from '../../lib/i18n';
import { SearchResults } from '../search/SearchResults';
import { HeaderBar } from '../ui/HeaderBar';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

type Props = { documents: DocumentSummary[]; onClose: () => void };

export function LibrarySearch({ documents, onClose }: Props): ReactNode {
  const [query, setQuery] = useState('');
  useAndroidBack(onClose);
  return (
    <>
      <HeaderBar>
        <IconButton icon="arrow-left" label={strings.common.back} onPress={onClose} />
        <View style={styles.field}>
          <SearchField
            label={strings.library.searchField}
            value={query}
            onChange={setQuery}
            autoFocus
          />
        </View>
      </HeaderBar>
      <SearchResults documents={documents} query={query} />
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, marginRight: 11 } });
