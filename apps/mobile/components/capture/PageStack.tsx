import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useDocument } from '../../hooks/useDocuments';
import { strings } from '../../lib/i18n';
import { fixedColours, palettes } from '../../lib/theme/tokens';
import { PagePicture } from '../page/PagePicture';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';

type Props = { documentId: string; pageIds: string[]; onUndo: () => void };

const BOUNDS = { width: 52, height: 64 };
const TILTS = [-4, 3, -1, 5];
const { brand, danger } = palettes.light.tones;

/** The last few pages that were taken, with the way to take back the top one. */
export function PageStack({ documentId, pageIds, onUndo }: Props): ReactNode {
  const top = pageIds.slice(-3);
  const pages = useDocument(documentId).data?.pages.filter(({ id }) => top.includes(id)) ?? [];
  return (
    <View style={[layout.row, styles.corner]}>
      <View aria-hidden style={BOUNDS}>
        {pages.map((page) => (
          <Animated.View
            key={page.id}
            entering={FadeInUp}
            style={[StyleSheet.absoluteFill, layout.centre]}
          >
            <View
              style={{
                transform: [{ rotate: `${TILTS[pageIds.indexOf(page.id) % TILTS.length]}deg` }],
              }}
            >
              <PagePicture page={page} bounds={BOUNDS} />
            </View>
            <View style={styles.state}>
              {page.status === 'pending' && <ActivityIndicator color={brand.accent} />}
              {page.status === 'failed' && <Icon name="alert-circle" colour={danger.accent} />}
            </View>
          </Animated.View>
        ))}
      </View>
      <IconButton
        icon="undo-variant"
        label={strings.capture.undoLast}
        onPress={onUndo}
        style={styles.undo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', left: 14, bottom: 14 },
  state: { position: 'absolute' },
  undo: { backgroundColor: fixedColours.scrim },
});
