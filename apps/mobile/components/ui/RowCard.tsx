import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceContext';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { RowText } from './RowText';
import { Tile } from './Tile';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** A picture, in place of the icon. */
  leading?: ReactNode;
  badge?: ReactNode;
  onPress?: () => void;
  /** Buttons at the right, in place of the chevron. */
  actions?: ReactNode;
  /** Shown under the row. */
  children?: ReactNode;
};

export function RowCard({
  title,
  detail,
  icon,
  tone,
  leading,
  badge,
  onPress,
  actions,
  children,
}: Props): ReactNode {
  const { secondary } = usePalette();
  const Main = onPress ? Touchable : View;
  return (
    <Card>
      <View style={styles.row}>
        <Main {...(onPress && { onPress })} style={[layout.row, styles.main]}>
          {icon ? <Tile icon={icon} tone={tone} /> : leading}
          <RowText title={title} detail={detail} weight={600} numberOfLines={2} />
          {badge}
          {onPress && !actions && <Icon name="chevron-right" size={18} colour={secondary} />}
        </Main>
        {actions}
      </View>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1, padding: 12 },
  extra: { gap: 8, padding: 12, paddingTop: 0 },
});
