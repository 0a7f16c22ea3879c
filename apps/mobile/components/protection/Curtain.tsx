import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CoveredContext, useCovered } from '../../context/CoveredContext';
import { usePromptState } from '../../context/PromptsContext';
import { hideFromSwitcher } from '../../lib/platform/privacy';
import { layout } from '../ui/layout';
import { Underlay } from '../ui/Underlay';

type Props = {
  /** Whether the content has a lock at all. It is then kept out of the app switcher. */
  guarded: boolean;
  /** The lock screen, while there is one. */
  cover: ReactNode;
  children: ReactNode;
};

/** Hides screens without unmounting them, so that unlocking returns to the same screen and draft. */
export function Curtain({ guarded, cover, children }: Props): ReactNode {
  const covered = Boolean(cover);
  const coveredAbove = useCovered();
  const prompts = usePromptState(({ queue }) => queue);
  useEffect(() => (guarded ? hideFromSwitcher() : undefined), [guarded]);

  // A question left open could be answered by whoever picks the phone up next.
  const withdrawQuestions = useEffectEvent(() => {
    if (children) Keyboard.dismiss();
    for (const { answer } of prompts) answer(null);
  });
  useEffect(() => {
    if (covered) withdrawQuestions();
  }, [covered]);

  return (
    <View style={layout.fill}>
      {/* Left collapsable, it would move the native screens to a new parent at each lock. */}
      <View collapsable={false} style={[layout.fill, covered && styles.hidden]}>
        <Underlay covered={covered}>
          <CoveredContext value={covered || coveredAbove}>{children}</CoveredContext>
        </Underlay>
      </View>
      {covered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
