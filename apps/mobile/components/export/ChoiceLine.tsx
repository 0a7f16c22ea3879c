import type { ReactNode } from 'react';

import type { Tone } from '../../lib/theme/tokens';
import { ChipGroup } from '../ui/ChipGroup';
import { optionsOf } from '../ui/optionsOf';
import { OptionLine } from './OptionLine';

type Props<Value extends string> = {
  label: string;
  names: Record<Value, string>;
  value: Value;
  tone: Tone;
  onChange: (value: Value) => void;
};

export function ChoiceLine<Value extends string>({ names, ...group }: Props<Value>): ReactNode {
  return (
    <OptionLine label={group.label}>
      <ChipGroup hideLabel stretch options={optionsOf(names)} {...group} />
    </OptionLine>
  );
}
