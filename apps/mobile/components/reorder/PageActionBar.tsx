import type { ReactNode } from 'react';
import { usePageActions } from '../../hooks/usePageActions';
import type { Selection } from '../../hooks/useSelection';
import { useTask } from '../../hooks/useTask';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { ActionBar } from '../ui/ActionBar';

type Props = { selection: Selection<Page> };

const words = strings.document.reorder;

export function PageActionBar({ selection }: Props): ReactNode {
  const { rotate, recolour, move, split, remove } = usePageActions();
  const { run, busy } = useTask();
  const ids = selection.items.map(({ id }) => id);
  const none = ids.length === 0;
  const noneOrAll = none || selection.isAll;
  return (
    <ActionBar
      label={strings.common.selected(ids.length)}
      busy={busy}
      actions={[
        {
          label: words.rotate,
          icon: 'rotate-right',
          tone: 'edit',
          disabled: none,
          onPress: () => run(() => rotate(ids)),
        },
        {
          label: strings.capture.filter,
          icon: 'palette-outline',
          tone: 'text',
          disabled: none,
          onPress: () => run(() => recolour(ids)),
        },
        {
          label: words.move,
          icon: 'file-move-outline',
          disabled: noneOrAll,
          onPress: () => run(() => move(ids)),
        },
        {
          label: words.split,
          icon: 'content-cut',
          tone: 'backup',
          disabled: noneOrAll,
          onPress: () => run(() => split(ids)),
        },
        {
          label: strings.common.delete,
          icon: 'trash-can-outline',
          tone: 'danger',
          disabled: none,
          onPress: () => run(() => remove(ids)),
        },
      ]}
    />
  );
}
