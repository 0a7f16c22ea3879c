import type { ReactNode } from 'react';
import type { Selection } from '../../hooks/useSelection';
import { strings } from '../../lib/i18n';
import { Button } from './Button';

type Props = { selection: Selection<unknown> };

export function SelectAllButton({ selection }: Props): ReactNode {
  const { selectAll, selectNone } = strings.common;
  return (
    <Button
      variant="quiet"
      label={selection.isAll ? selectNone : selectAll}
      onPress={selection.toggleAll}
    />
  );
}
