import type { ReactNode } from 'react';
import type { OpenPrompt } from '../../context/PromptsContext';
import { Dialog } from './Dialog';
import { MenuSheet } from './MenuSheet';
import { QuestionDialog } from './QuestionDialog';

type Props = { prompt: OpenPrompt };

export function Prompt({ prompt }: Props): ReactNode {
  const dismiss = (): void => prompt.answer(null);
  switch (prompt.kind) {
    case 'ask':
      return <QuestionDialog question={prompt} onAnswer={prompt.answer} />;
    case 'choose':
      return <MenuSheet {...prompt} onChoose={prompt.answer} onClose={dismiss} />;
    case 'confirm':
      return (
        <Dialog
          {...prompt}
          action={{
            label: prompt.action,
            tone: prompt.destructive ? 'danger' : 'brand',
            onPress: () => prompt.answer(true),
          }}
          onClose={dismiss}
        />
      );
  }
}
