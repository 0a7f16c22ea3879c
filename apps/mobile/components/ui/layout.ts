import { StyleSheet } from 'react-native';
import { sizes } from '../../lib/theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** Gutters on a phone, and no wider than a form on a tablet. Also suits a list's content. */
  column: {
    width: '100%',
    maxWidth: sizes.form,
    alignSelf: 'center',
    padding: sizes.gutter,
    gap: 12,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
