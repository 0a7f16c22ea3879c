import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { strings } from '../../lib/i18n';
import { sizes, type Tone } from '../../lib/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { ProgressBar } from './ProgressBar';
import { RowText } from './RowText';
import { Text } from './Text';
import { useSpoken } from './useSpoken';

type Props = {
  title: string;
  detail?: string;
  progress?: number;
  tone?: Tone;
  onCancel?: () => void;
};

export function ProgressCard({
  title,
  detail,
  progress,
  tone = 'brand',
  onCancel,
}: Props): ReactNode {
  useSpoken(detail ? `${title}. ${detail}` : title);
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <View role="status" style={[layout.row, layout.fill]}>
          <RowText title={title} detail={detail} weight={600} />
        </View>
        {progress !== undefined && (
          <Text variant="figure" tone={tone}>
            {strings.common.percent(progress)}
          </Text>
        )}
      </View>
      <ProgressBar label={title} progress={progress} tone={tone} />
      {onCancel && (
        <Button
          variant="quiet"
          tone="neutral"
          label={strings.common.cancel}
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: sizes.gutter },
  cancel: { marginVertical: -6 },
});
