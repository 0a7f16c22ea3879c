import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { Option } from '../../context/PromptsContext';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { layout } from './layout';
import { RowText } from './RowText';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

type Props = {
  option: Option<unknown>;
  /** Leave out for an action, as opposed to one state of a setting. */
  chosen?: boolean;
  onPress: () => void;
};

export function OptionRow({ option, chosen, onPress }: Props): ReactNode {
  const { tones } = usePalette();
  const { label, detail, icon, tone, badge, badgeTone = tone, disabled } = option;
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      {icon && <Tile icon={icon} tone={tone} size={36} />}
      <RowText
        title={label}
        detail={detail}
        variant="row"
        numberOfLines={2}
        weight={chosen ? 600 : 400}
        tone={tone === 'danger' ? tone : undefined}
      />
      {badge ? (
        <Badge
          label={badge}
          tone={badgeTone}
          icon={badgeTone === 'premium' ? 'crown' : undefined}
        />
      ) : null}
      {chosen && <Icon name="check" size={20} colour={tones.brand.text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 48, paddingVertical: 6 } });
