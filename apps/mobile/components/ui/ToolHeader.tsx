import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../lib/i18n';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { goBack } from './goBack';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Tile } from './Tile';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onBack?: () => void;
  /** Shown at the right. */
  action?: ReactNode;
};

export function ToolHeader({
  title,
  subtitle,
  icon,
  tone,
  onBack = goBack,
  action,
}: Props): ReactNode {
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label={strings.common.back} onPress={() => onBack()} />
      <View style={styles.identity}>
        {icon && <Tile icon={icon} tone={tone} size={32} />}
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {action}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 2 },
  titles: { flex: 1, marginRight: 8 },
});
