import { router } from 'expo-router';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { useOpenDocument } from '../../context/OpenDocumentContext';
import type { MarkDraft } from '../../hooks/useMarkDraft';
import { useTask } from '../../hooks/useTask';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import { ToolScreen } from '../ui/ToolScreen';
import { useDiscardGuard } from '../ui/useDiscardGuard';

type Props = Pick<
  ComponentProps<typeof ToolScreen>,
  'title' | 'subtitle' | 'icon' | 'tone' | 'children'
> & {
  draft: MarkDraft;
  /** Shown under the desk that the children lie on. */
  tools: ReactNode;
};

/** The frame of an editor of marks. It saves the draft, and asks before any way out that would lose it. */
export function MarkupScreen({ draft, tools, children, ...header }: Props): ReactNode {
  const { desk } = usePalette();
  const { id, title } = useOpenDocument();
  const { run, busy } = useTask();
  const [saved, setSaved] = useState(false);

  useDiscardGuard(draft.changed && !saved && !busy, strings.markup.discard);
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (saved) router.dismissTo(`/document/${id}?page=${draft.page.id}`);
  }, [saved, id, draft.page.id]);

  const saveButton = (
    <Button
      variant="compact"
      label={strings.common.save}
      tone={header.tone}
      busy={busy}
      disabled={!draft.changed}
      onPress={() => run(() => draft.save().then(() => setSaved(true)))}
    />
  );
  return (
    <ToolScreen {...header} fullBleed subtitle={header.subtitle ?? title} action={saveButton}>
      <View style={[layout.fill, busy && styles.frozen]}>
        <View style={[layout.fill, { backgroundColor: desk }]}>{children}</View>
        {tools}
      </View>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  frozen: { pointerEvents: 'none' },
});
