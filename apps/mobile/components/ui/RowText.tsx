import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';

type Props = ComponentProps<typeof Text> & { title: string; detail?: string };

/** The part of a row that stretches: a title, styled by the other props, over a quieter detail. */
export function RowText({ title, detail, ...text }: Props): ReactNode {
  return (
    <View style={layout.fill}>
      <Text {...text}>{title}</Text>
      {detail ? (
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
