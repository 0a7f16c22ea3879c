import type { ReactNode } from 'react';
import { AppearanceProvider } from '../../context/AppearanceContext';
import { usePromptState } from '../../context/PromptsContext';
import { Prompt } from './Prompt';
import { Toast } from './Toast';
import { Underlay } from './Underlay';

type Props = { children: ReactNode };

/** Wraps the navigator, and draws prompts and toasts above its screens and their sheets. */
export function PromptHost({ children }: Props): ReactNode {
  const prompt = usePromptState((state) => state.queue.at(0));
  const notice = usePromptState((state) => state.notice);
  return (
    <>
      <Underlay covered={prompt !== undefined}>{children}</Underlay>
      {prompt && <Prompt key={prompt.id} prompt={prompt} />}
      {notice && (
        <AppearanceProvider choice="dark">
          <Toast key={notice.id} notice={notice} />
        </AppearanceProvider>
      )}
    </>
  );
}
