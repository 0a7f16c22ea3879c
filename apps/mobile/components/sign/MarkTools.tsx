import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import type { Placing } from '../../hooks/usePlacing';
import { useTask } from '../../hooks/useTask';
import type { Lie } from '../../lib/features/markup/lens';
import type { Movable } from '../../lib/features/markup/placing';
import { reword, type TextMark, textProblem } from '../../lib/features/markup/stamps';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';

type Props = { mark: Movable; placing: Placing; lie: Lie };

const words = strings.markup.mark;
const { editText } = strings.markup.sign;

/** What can be done to the selected mark. */
export function MarkTools({ mark, placing, lie }: Props): ReactNode {
  const { engine } = useServices();
  const { ask } = usePrompts();
  const { run } = useTask();

  async function edit(written: TextMark): Promise<void> {
    const typed = await ask({ ...editText, initial: written.text, validate: textProblem });
    if (typed !== null) placing.replace(await reword(engine, written, typed, lie));
  }

  return (
    <Card role="toolbar" aria-label={words.tools} style={styles.tools}>
      {mark.kind === 'text' && (
        <IconButton
          icon="pencil-outline"
          label={editText.title}
          onPress={() => run(() => edit(mark))}
        />
      )}
      <IconButton
        icon="minus"
        label={words.steps.smaller}
        onPress={() => placing.step(mark, 'smaller')}
      />
      <IconButton
        icon="plus"
        label={words.steps.larger}
        onPress={() => placing.step(mark, 'larger')}
      />
      <IconButton
        icon="content-copy"
        label={words.duplicate}
        onPress={() => placing.duplicate(mark)}
      />
      <IconButton
        icon="trash-can-outline"
        tone="danger"
        label={words.remove}
        onPress={() => placing.remove(mark)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: 4, paddingHorizontal: 8, borderRadius: sizes.target },
});
