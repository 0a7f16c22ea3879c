import { memo, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { strings } from '../../lib/i18n';
import { radii, typeScale } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { SelectionMark } from '../ui/SelectionMark';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CoverPicture } from './CoverPicture';

type Props = {
  summary: DocumentSummary;
  width: number;
  height: number;
  /** Undefined unless documents are being selected. */
  selected: boolean | undefined;
  onPress: (id: string) => void;
  onMenu: (summary: DocumentSummary) => void;
};

const PADDING = 10;

/** A square picture, over room for two lines of title and one of details. */
export function cardHeight(width: number, fontScale: number): number {
  const lines = 2 * typeScale.label.lineHeight + typeScale.caption.lineHeight;
  return width + Math.ceil(lines * fontScale) + 16;
}

export const DocumentCard = memo(function DocumentCard({
  summary,
  width,
  height,
  selected,
  onPress,
  onMenu,
}: Props): ReactNode {
  const { desk, card, hairline, secondary, tones } = usePalette();
  const { id, title, pageCount, updatedAt, locked, pendingPages } = summary;
  const details = strings.library.details(pageCount, updatedAt);
  const selecting = selected !== undefined;
  const held = useRef(false);
  const longPress: PressableProps = {
    onTouchStart: () => (held.current = false),
    onLongPress() {
      held.current = true;
      onMenu(summary);
    },
    onTouchEnd(event) {
      // A browser would turn the lifted finger into a tap on the menu that has opened under it.
      if (held.current && event.cancelable) event.preventDefault();
    },
  };
  const side = width - 2 * PADDING - 4;
  return (
    <Card style={[{ width, height }, selected && { borderColor: tones.brand.accent }]}>
      <Touchable
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        aria-label={[title, details, ...(locked ? [strings.library.locked] : [])].join(', ')}
        onPress={() => onPress(id)}
        {...(!selecting && longPress)}
        style={layout.fill}
      >
        <View style={[layout.centre, styles.picture, { height: width, backgroundColor: desk }]}>
          <CoverPicture summary={summary} bounds={{ width: side, height: side }} />
          {pendingPages > 0 && (
            <View style={styles.badge}>
              <Badge solid label={strings.document.processing} />
            </View>
          )}
        </View>
        <View style={styles.caption}>
          <Text variant="label" weight={600} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {details}
          </Text>
        </View>
        {selecting && <SelectionMark selected={selected} />}
      </Touchable>
      {!selecting && (
        <Touchable
          aria-label={strings.library.optionsFor(title)}
          onPress={() => onMenu(summary)}
          style={[layout.centre, styles.menu]}
        >
          <View style={[styles.dots, { backgroundColor: card, borderColor: hairline }]}>
            <Icon name="dots-horizontal" size={18} colour={secondary} />
          </View>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  picture: { borderTopLeftRadius: radii.card - 1, borderTopRightRadius: radii.card - 1 },
  badge: { position: 'absolute', bottom: 2 * PADDING },
  caption: { flex: 1, justifyContent: 'center', gap: 2, paddingHorizontal: PADDING },
  menu: { position: 'absolute', top: -2, right: -2 },
  dots: { padding: 3, borderWidth: 1, borderRadius: 13 },
});
