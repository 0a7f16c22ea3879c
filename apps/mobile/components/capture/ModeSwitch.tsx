import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePalette } from '../../context/AppearanceContext';
import { usePrompts } from '../../context/PromptsContext';
import { useScanActions } from '../../hooks/useScanSession';
import type { ScanMode, ScanSession } from '../../lib/features/capture/session';
import { strings } from '../../lib/i18n';
import { PremiumBadge } from '../premium/PremiumBadge';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { session: ScanSession; disabled: boolean };

const MODES: ScanMode[] = ['single', 'batch', 'card'];

export function ModeSwitch({ session, disabled }: Props): ReactNode {
  const { showError } = usePrompts();
  const { changeMode } = useScanActions(session);
  const value = useStore(session.state, ({ mode }) => mode);
  const { selected, selectedText, text } = usePalette();
  return (
    <View role="radiogroup" aria-label={strings.capture.mode} style={styles.modes}>
      {MODES.map((mode) => {
        const chosen = mode === value;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => void changeMode(mode).catch(showError)}
            style={layout.centre}
          >
            <View style={[styles.pill, chosen && { backgroundColor: selected }]}>
              <Text
                variant="label"
                weight={chosen ? 700 : 500}
                colour={chosen ? selectedText : text}
              >
                {strings.capture.modes[mode]}
              </Text>
              {mode === 'batch' && <PremiumBadge feature="batch" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: 16,
  },
});
