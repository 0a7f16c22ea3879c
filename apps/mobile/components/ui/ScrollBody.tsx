import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../lib/theme/tokens';
import { Footer } from './Footer';
import { layout } from './layout';

type Props = { footer?: ReactNode; children: ReactNode };

/** Scrolls the focused field, with room for its error, clear of the keyboard and the footer. */
export function ScrollBody({ footer, children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + sizes.target}
        keyboardShouldPersistTaps="handled"
        // In a browser, keys can scroll it only once it has the focus.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        style={layout.fill}
        contentContainerStyle={[layout.column, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: 16 } });
