import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Choice } from '../../context/PromptsContext';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

type Props<Value> = Choice<Value> & { onChoose: (value: Value) => void; onClose: () => void };

export function MenuSheet<Value>({
  title,
  options,
  selected,
  onChoose,
  onClose,
}: Props<Value>): ReactNode {
  const isSetting = selected !== undefined;
  return (
    <Sheet title={title} onClose={onClose}>
      <View role={isSetting ? 'radiogroup' : undefined}>
        {options.map((option, index) => (
          <OptionRow
            key={index}
            option={option}
            chosen={isSetting ? option.value === selected : undefined}
            onPress={() => onChoose(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
