import type { ReactNode } from 'react';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { Selection } from '../../hooks/useSelection';
import { strings } from '../../lib/i18n';
import { HeaderBar } from '../ui/HeaderBar';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { SelectAllButton } from '../ui/SelectAllButton';
import { LiveText } from '../ui/LiveText';

type Props = { selection: Selection<unknown>; onDone: () => void };

export function SelectionHeader({ selection, onDone }: Props): ReactNode {
  useAndroidBack(onDone);
  return (
    <HeaderBar>
      <IconButton icon="close" label={strings.common.cancel} onPress={onDone} />
      <LiveText role="heading" variant="heading" style={layout.fill}>
        {strings.common.selected(selection.items.length)}
      </LiveText>
      <SelectAllButton selection={selection} />
    </HeaderBar>
  );
}
