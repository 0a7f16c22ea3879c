import { useState, type ReactNode } from 'react';
import type { Question } from '../../context/PromptsContext';
import { explain } from '../../lib/features/explain';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

type Props = { question: Question; onAnswer: (text: string | null) => void };

export function QuestionDialog({ question, onAnswer }: Props): ReactNode {
  const { title, message, label, initial = '', action, secret, numeric, validate } = question;
  const [text, setText] = useState(initial);
  const [fault, setFault] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    if (busy) return;
    setBusy(true);
    try {
      const found = (await validate?.(text)) ?? null;
      setFault(found);
      if (found === null) onAnswer(text);
    } catch (error) {
      setFault(explain(error));
    } finally {
      setBusy(false);
    }
  }

  return (
    <Dialog
      title={title}
      message={message}
      action={{ label: action, busy, onPress: () => void submit() }}
      onClose={() => onAnswer(null)}
    >
      <TextField
        label={label}
        value={text}
        error={fault}
        secret={secret}
        inputMode={numeric ? 'numeric' : undefined}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={(typed) => {
          setText(typed);
          setFault(null);
        }}
        onSubmitEditing={() => void submit()}
      />
    </Dialog>
  );
}
