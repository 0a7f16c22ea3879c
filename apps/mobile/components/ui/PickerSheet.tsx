import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Choice } from '../../context/PromptsContext';
import { fold } from '../../lib/features/library/fold';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props<Value> = Choice<Value> & {
  searchLabel?: string;
  onChoose: (value: Value) => void;
  onClose: () => void;
};

/** One choice from a long list, searched by label, detail and keywords. */
export function PickerSheet<Value>({
  title,
  options,
  selected,
  searchLabel = strings.common.search,
  onChoose,
  onClose,
}: Props<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const wanted = fold(query.trim());
  const matches = options.filter(({ label, detail = '', keywords = '' }) =>
    fold(`${label} ${detail} ${keywords}`).includes(wanted),
  );
  return (
    <Sheet title={title} onClose={onClose} fullBleed>
      <View style={styles.gutter}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <FlatList
        data={matches}
        initialNumToRender={24}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.label}
        contentContainerStyle={styles.gutter}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            chosen={item.value === selected}
            onPress={() => onChoose(item.value)}
          />
        )}
        ListEmptyComponent={
          <Text tone="secondary" centred style={styles.empty}>
            {strings.common.noMatches}
          </Text>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: sizes.gutter, paddingBottom: 8 },
  empty: { padding: 24 },
});
