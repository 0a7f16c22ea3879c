import { setStringAsync } from 'expo-clipboard';

import { useOpenDocument } from '../context/OpenDocumentContext';
import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { readWords } from '../lib/features/documents/pageText';
import type { Page } from '../lib/features/documents/types';
import { PlainError } from '../lib/features/errors';
import { fileStemOf } from '../lib/features/export/fileName';
import { flowingText } from '../lib/features/recognition/flow';
import { strings } from '../lib/i18n';
import { useHandOver } from './useHandOver';
import { useProtection } from './useProtection';
import { useTask } from './useTask';

const words = strings.recognition;

/** The ways out for the open document's text. */
export function useTextSharing(): Record<'copy' | 'share', (pages: Page[]) => void> {
  const { library } = useServices();
  const { id, title, locked } = useOpenDocument();
  const { toast } = usePrompts();
  const { confirmUnprotected } = useProtection();
  const handOver = useHandOver();
  const { run } = useTask();

  const sending =
    (send: (text: string) => Promise<unknown>) =>
    (pages: Page[]): void =>
      run(async () => {
        const door = library.open(id);
        const texts: string[] = [];
        for (const page of pages) texts.push(flowingText(await readWords(door, page)));
        const text = texts.filter(Boolean).join('\n\n');
        if (!text) return toast({ message: words.nothingToSend });
        if (!locked || (await confirmUnprotected('text'))) await send(text);
      });

  return {
    copy: sending(async (text) => {
      if (!(await setStringAsync(text))) throw new PlainError(words.notCopied);
      toast({ message: words.copied, tone: 'success' });
    }),
    share: sending((text) =>
      handOver('share', (add) =>
        add(`${fileStemOf(title)}.txt`, 'text/plain', (write) =>
          write(new TextEncoder().encode(text)),
        ),
      ),
    ),
  };
}
