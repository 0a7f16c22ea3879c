import type { ReactNode } from 'react';
import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';

type Props = { ids: string[] };

const words = strings.library.unreadable;

export function UnreadableBanner({ ids }: Props): ReactNode {
  const { library } = useServices();
  const { confirm } = usePrompts();
  const { run } = useTask();

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: words.question(ids.length),
      message: words.warning,
      action: words.remove,
      destructive: true,
    });
    if (sure) for (const id of ids) await library.shelf.destroy(id);
  }

  if (ids.length === 0) return null;
  return (
    <Banner
      tone="danger"
      message={words.notice(ids.length)}
      action={{ label: words.remove, onPress: () => run(remove) }}
    />
  );
}
