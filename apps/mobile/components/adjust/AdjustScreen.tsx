import { FULL_FRAME } from '@flatleaf/engine/geometry/quad';
import type { Quad } from '@flatleaf/engine/model/plane';
import type { Look } from '@flatleaf/engine/model/sheet';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { usePrompts } from '../../context/PromptsContext';
import { useAdjusting, type Opening } from '../../hooks/useAdjusting';
import { usePremium } from '../../hooks/usePremium';
import { useTask } from '../../hooks/useTask';
import { FILTERS, type Verdict } from '../../lib/features/capture/adjust';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { sizes, type IconName } from '../../lib/theme/tokens';
import { CaptionedButton } from '../capture/CaptionedButton';
import { Stage } from '../capture/Stage';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { layout } from '../ui/layout';
import { ToolScreen } from '../ui/ToolScreen';
import { useModal } from '../ui/useModal';
import { useRoom } from '../ui/useRoom';
import { FilterStrip } from './FilterStrip';
import { OutlineEditor } from './OutlineEditor';
import { ResultPreview } from './ResultPreview';

type Props = Opening & {
  title: string;
  subtitle: string;
  origin?: Page['origin'];
  hasOtherPages: boolean;
  /** The way to be rid of this photo: Retake, or Skip in an import. */
  reject: { icon: IconName; label: string; onPress: () => void };
  keepLabel: string;
  onKeep: (verdict: Verdict) => Promise<void>;
  /** Offered in an import with more photos to come. */
  onKeepAll?: (verdict: Verdict) => Promise<void>;
  onBack: (changed: boolean) => Promise<void>;
};

const words = strings.capture;
const SIDES = words.sides.map((label, value) => ({ label, value }));
const LOOKS: Record<Page['origin'], Look[]> = {
  photo: [...FILTERS],
  pdf: ['untouched', ...FILTERS.slice(1)],
};

/** Android takes a drag that starts within about 30 points of the screen's side for Back. */
const HANDLE_ROOM = Platform.OS === 'android' ? sizes.target : sizes.target / 2;

export function AdjustScreen({
  title,
  subtitle,
  origin = 'photo',
  hasOtherPages,
  reject,
  keepLabel,
  onKeep,
  onKeepAll,
  onBack,
  ...opening
}: Props): ReactNode {
  const { toast, showError } = usePrompts();
  const { allows } = usePremium();
  const { tall } = useRoom();
  const [sideIndex, setSideIndex] = useState(0);
  const [previewing, setPreviewing] = useState(false);
  const { verdict, changed, side, change, outline, rotate, setDragging } = useAdjusting(
    opening,
    sideIndex,
  );
  const keeping = useTask();

  function back(): void {
    if (!keeping.busy) onBack(changed).catch(showError);
  }
  const panel = useModal(back);

  function resetOutline(corners: Quad | null): void {
    setPreviewing(false);
    if (corners) outline(corners);
    else toast({ message: words.noOutline });
  }

  const previewToggle = (
    <Chip
      icon="eye-outline"
      label={words.preview}
      chosen={previewing}
      onPress={() => setPreviewing(!previewing)}
      style={styles.toggle}
    />
  );
  return (
    <View ref={panel} collapsable={false} tabIndex={-1} style={styles.panel}>
      <ToolScreen fullBleed title={title} subtitle={subtitle} action={previewToggle} onBack={back}>
        {opening.sides.length > 1 && (
          <View style={layout.centre}>
            <ChipGroup
              hideLabel
              label={words.side}
              options={SIDES}
              value={sideIndex}
              onChange={setSideIndex}
            />
          </View>
        )}
        <Stage key={sideIndex} margin={previewing ? sizes.gutter : HANDLE_ROOM}>
          {(bounds) =>
            previewing ? (
              <ResultPreview
                side={side}
                look={LOOKS[origin][FILTERS.indexOf(verdict.filter)]}
                bounds={bounds}
              />
            ) : (
              <OutlineEditor
                side={side}
                bounds={bounds}
                onChange={outline}
                onDragging={setDragging}
              />
            )
          }
        </Stage>
        <View style={[layout.column, styles.controls, !tall && styles.tight]}>
          <View style={styles.tools}>
            <CaptionedButton {...reject} disabled={keeping.busy} style={layout.fill} />
            <CaptionedButton
              icon="rotate-right"
              label={words.rotate}
              onPress={rotate}
              style={layout.fill}
            />
            <CaptionedButton
              icon="auto-fix"
              label={words.detect}
              onPress={() => resetOutline(side.proof.found)}
              style={layout.fill}
            />
            <CaptionedButton
              icon="crop-free"
              label={words.fullFrame}
              onPress={() => resetOutline(FULL_FRAME)}
              style={layout.fill}
            />
            {onKeepAll && (
              <CaptionedButton
                icon={allows('batch') ? 'check-all' : 'crown-outline'}
                label={words.keepAll}
                disabled={keeping.busy}
                onPress={() => keeping.run(() => onKeepAll(verdict))}
                style={layout.fill}
              />
            )}
          </View>
          <FilterStrip
            side={side}
            looks={LOOKS[origin]}
            pictureHeight={tall ? 56 : 36}
            value={verdict.filter}
            onChange={(filter) => {
              change({ filter });
              setPreviewing(true);
            }}
          />
          <View style={styles.closing}>
            {hasOtherPages && (
              <Chip
                icon={verdict.forAll ? 'checkbox-marked' : 'checkbox-blank-outline'}
                label={words.forAll}
                chosen={verdict.forAll}
                onPress={() => change({ forAll: !verdict.forAll })}
              />
            )}
            <Button
              label={keepLabel}
              busy={keeping.busy}
              onPress={() => keeping.run(() => onKeep(verdict))}
              style={styles.keep}
            />
          </View>
        </View>
      </ToolScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, outlineWidth: 0 },
  toggle: { marginRight: 11 },
  controls: { paddingTop: 0 },
  tight: { gap: 8, paddingBottom: 10 },
  tools: { flexDirection: 'row', marginHorizontal: -4 },
  closing: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  keep: { flexGrow: 1, flexBasis: 110 },
});
