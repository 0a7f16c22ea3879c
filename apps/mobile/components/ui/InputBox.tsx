import { useState, type ComponentPropsWithRef, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import { radii, sizes, typeScale } from '../../lib/theme/tokens';

type Props = ComponentPropsWithRef<typeof TextInput> & {
  invalid?: boolean;
  radius?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The bordered box of a field. Its border shows focus, in place of a browser's ring. */
export function InputBox({
  invalid,
  radius = radii.chip,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: Props): ReactNode {
  const { card, hairline, text, secondary, scheme, tones } = usePalette();
  const [focused, setFocused] = useState(false);
  const calm = focused ? tones.brand.accent : hairline;
  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: card,
          borderRadius: radius,
          borderColor: invalid ? tones.danger.text : calm,
        },
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        placeholderTextColor={secondary}
        keyboardAppearance={scheme}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, { color: text }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1 },
  leading: { marginLeft: 12, marginRight: -4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontSize: typeScale.row.fontSize,
    fontFamily: typeScale.row.fontFamily,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
