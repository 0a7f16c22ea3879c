import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { strings } from '../../lib/i18n';
import { radii, sizes } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Lifted } from './OverlayLayer';
import { Text } from './Text';

type Props = {
  title: string;
  message?: string;
  /** The main button. Without one, the dialog has no buttons of its own. */
  action?: ComponentProps<typeof Button>;
  cancel?: string;
  onClose: () => void;
  children?: ReactNode;
};

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  action,
  cancel = strings.common.cancel,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Lifted>
      <Overlay
        label={title}
        onClose={onClose}
        firm={Boolean(children)}
        position="center"
        style={styles.dialog}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text tone="secondary">{message}</Text> : null}
          {children}
          {action && (
            <View style={styles.buttons}>
              <Button
                variant="quiet"
                tone="neutral"
                label={cancel}
                onPress={onClose}
                style={styles.button}
              />
              <Button {...action} style={styles.button} />
            </View>
          )}
        </ScrollView>
      </Overlay>
    </Lifted>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    marginVertical: sizes.gutter,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  content: { gap: 12, padding: 20 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8, marginTop: 8 },
  button: { flexGrow: 1, minWidth: 110, maxWidth: '100%' },
});
