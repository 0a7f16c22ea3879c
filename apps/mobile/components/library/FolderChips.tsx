import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFolderActions } from '../../hooks/useFolderActions';
import type { LibraryView } from '../../hooks/useLibraryView';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

type Props = { view: LibraryView };

export function FolderChips({ view: { folders, folder, openFolder } }: Props): ReactNode {
  const { manage } = useFolderActions();
  const { run } = useTask();
  const words = strings.library.folders;
  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={words.label}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="radio"
          label={words.all}
          chosen={folder === null}
          onPress={() => openFolder(null)}
        />
        {folders.map((name) => (
          <Chip
            key={name}
            role="radio"
            icon="folder-outline"
            label={name}
            chosen={name === folder}
            onPress={() => openFolder(name)}
            style={styles.chip}
          />
        ))}
      </ScrollView>
      {folder !== null && (
        <IconButton
          icon="folder-edit-outline"
          tone="neutral"
          label={strings.library.optionsFor(folder)}
          onPress={() => run(async () => openFolder(await manage(folder)))}
          style={styles.manage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: 8 },
  chips: { gap: 8, paddingHorizontal: sizes.gutter },
  chip: { maxWidth: 200 },
  manage: { marginRight: 5 },
});
