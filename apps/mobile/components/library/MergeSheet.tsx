import { useState, type ReactNode } from 'react';
import { useMerge } from '../../hooks/useMerge';
import { useTask } from '../../hooks/useTask';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { titleProblem } from '../../lib/features/documents/title';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { RowCard } from '../ui/RowCard';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { CoverPicture } from './CoverPicture';

type Props = { documents: DocumentSummary[]; onMerged: () => void; onClose: () => void };

const words = strings.library.merge;

export function MergeSheet({ documents, onMerged, onClose }: Props): ReactNode {
  const merge = useMerge();
  const { run, busy } = useTask();
  const [parts, setParts] = useState(documents);
  const [typed, setTyped] = useState<string | null>(null);
  const title = typed ?? parts[0].title;
  const problem = titleProblem(title);

  function swapWithNext(index: number): void {
    setParts([...parts.slice(0, index), parts[index + 1], parts[index], ...parts.slice(index + 2)]);
  }

  async function submit(): Promise<void> {
    const ids = parts.map(({ id }) => id);
    if (await merge(ids, title)) onMerged();
  }

  return (
    <Sheet
      title={words.title}
      subtitle={words.summary(parts.reduce((pages, part) => pages + part.pageCount, 0))}
      onClose={() => busy || onClose()}
      footer={
        <Button
          icon="call-merge"
          label={words.action}
          busy={busy}
          disabled={problem !== null}
          onPress={() => run(submit)}
        />
      }
    >
      <TextField
        label={strings.library.name}
        value={title}
        error={problem}
        selectTextOnFocus
        onChangeText={setTyped}
      />
      {parts.map((part, index) => (
        <RowCard
          key={part.id}
          leading={<CoverPicture summary={part} />}
          title={part.title}
          detail={strings.common.pages(part.pageCount)}
          actions={
            <>
              <IconButton
                icon="arrow-up"
                label={words.earlier(part.title)}
                disabled={index === 0}
                onPress={() => swapWithNext(index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={words.later(part.title)}
                disabled={index === parts.length - 1}
                onPress={() => swapWithNext(index)}
              />
            </>
          }
        />
      ))}
    </Sheet>
  );
}
