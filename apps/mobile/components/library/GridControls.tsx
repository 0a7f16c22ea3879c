import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { usePrompts } from '../../context/PromptsContext';
import type { LibraryView } from '../../hooks/useLibraryView';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { optionsOf } from '../ui/optionsOf';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { view: LibraryView; onSelect?: () => void };

const { sort, orders } = strings.library;

export function GridControls({ view: { order, setOrder }, onSelect }: Props): ReactNode {
  const { secondary } = usePalette();
  const { choose } = usePrompts();
  const { run } = useTask();

  async function chooseOrder(): Promise<void> {
    const chosen = await choose({ title: sort, options: optionsOf(orders), selected: order });
    if (chosen) await setOrder(chosen);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${sort}: ${orders[order]}`}
        onPress={() => run(chooseOrder)}
        style={styles.control}
      >
        <Icon name="sort-variant" size={18} colour={secondary} />
        <Text variant="label" tone="secondary">
          {orders[order]}
        </Text>
      </Touchable>
      {onSelect && (
        <Touchable onPress={onSelect} style={styles.control}>
          <Text variant="label" weight={600} tone="brand">
            {strings.common.select}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  control: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: sizes.gutter },
});
