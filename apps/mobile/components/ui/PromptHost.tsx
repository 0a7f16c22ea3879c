import type { ReactNode } from 'react';
import { AppearanceProvider, usePalette } from '../../context/AppearanceContext';
import { usePromptState } from '../../context/PromptsContext';
import { Prompt } from './Prompt';
import { Toast } from './Toast';
import { Underlay } from './Underlay';

type Props = { children: ReactNode };

/** Wraps the navigator, and draws prompts and toasts above its screens and their sheets. */
export function PromptHost({ children }: Props): ReactNode {
  const prompt = usePromptState((state) => state.queue.at(0));
  const notice = usePromptState((state) => state.notice);
  const darkened = usePromptState((state) => state.darkScreens > 0);
  const { scheme } = usePalette();
  return (
    <>
      <Underlay covered={prompt !== undefined}>{children}</Underlay>
      {prompt && (
        <AppearanceProvider choice={darkened ? 'dark' : scheme}>
          <Prompt key={prompt.id} prompt={prompt} />
        </AppearanceProvider>
      )}
      {notice && (
        <AppearanceProvider choice="dark">
          <Toast key={notice.id} notice={notice} />
        </AppearanceProvider>
      )}
    </>
  );
}
