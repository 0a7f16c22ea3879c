import type { ReactNode } from 'react';

import type { FaxPages } from '../../hooks/useFaxPages';
import { strings } from '../../lib/i18n';
import { TextField } from '../ui/TextField';

type Props = Pick<FaxPages, 'range' | 'setRange' | 'problem'>;

export function RangeField({ range, setRange, problem }: Props): ReactNode {
  return (
    <TextField
      label={strings.export.range}
      placeholder={strings.export.rangeExample}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      returnKeyType="done"
      value={range}
      error={problem}
      onChangeText={setRange}
    />
  );
}
