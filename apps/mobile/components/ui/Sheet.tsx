import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../lib/i18n';
import { radii, sizes } from '../../lib/theme/tokens';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Overlay } from './Overlay';
import { Lifted } from './OverlayLayer';
import { RowText } from './RowText';

type Props = {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** For a list: the sheet takes the whole height, with no gutters and no scrolling of its own. */
  fullBleed?: boolean;
  children: ReactNode;
};

/** Open for as long as it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, fullBleed, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Lifted>
      <Overlay
        label={title}
        onClose={onClose}
        position="flex-end"
        style={[styles.sheet, fullBleed && styles.full, { paddingBottom: bottom }]}
      >
        <View style={styles.header}>
          <RowText
            title={title}
            detail={subtitle}
            role="heading"
            variant="heading"
            numberOfLines={2}
          />
          <IconButton
            icon="close"
            tone="neutral"
            label={strings.common.close}
            onPress={() => onClose()}
          />
        </View>
        {fullBleed ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[layout.column, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </Overlay>
    </Lifted>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: sizes.form,
    marginTop: 24,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  full: { flex: 1, marginTop: sizes.header },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.gutter,
    paddingRight: 5,
    paddingTop: 10,
    paddingBottom: 4,
  },
  content: { paddingTop: 4 },
});
