import { clamp } from '@flatleaf/engine/geometry/quad';
import Slider from '@react-native-community/slider';
import type { KeyboardEvent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { MARKERS } from '../../lib/features/markup/colours';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { ColourDots } from '../markup/ColourDots';
import { Footer } from '../ui/Footer';
import { layout } from '../ui/layout';
import type { Marker } from './useMarkerPen';

type Props = {
  marker: Marker;
  /** In points, to show the marker at its true width. */
  pageWidth: number;
  onChange: (change: Partial<Marker>) => void;
};

const words = strings.markup.highlight;

/** The slider's unit, as a share of the page's width: about a millimetre on A4. */
const NOTCH = 0.005;
const [THINNEST, WIDEST] = [2, 14];
const KEYS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

export function MarkerBar({ marker, pageWidth, onChange }: Props): ReactNode {
  const { tones } = usePalette();
  const notches = Math.round(marker.width / NOTCH);
  const setNotches = (value: number): void =>
    onChange({ width: clamp(value, THINNEST, WIDEST) * NOTCH });
  // In a browser the slider neither takes keys nor tells its value by itself.
  const keyboard: object = {
    tabIndex: 0,
    'aria-valuemin': THINNEST,
    'aria-valuemax': WIDEST,
    'aria-valuenow': notches,
    onKeyDown: ({ key }: KeyboardEvent) => setNotches(notches + (KEYS[key] ?? 0)),
  };

  return (
    <Footer>
      <View style={layout.row}>
        <ColourDots
          label={words.colour}
          colours={MARKERS}
          chosen={marker.colour}
          tone="highlight"
          onChoose={(colour) => onChange({ colour, capped: false })}
        />
        <View style={layout.fill}>
          <Slider
            {...keyboard}
            accessibilityLabel={words.width}
            minimumValue={THINNEST}
            maximumValue={WIDEST}
            step={1}
            tapToSeek
            value={notches}
            onValueChange={setNotches}
            minimumTrackTintColor={tones.highlight.accent}
            maximumTrackTintColor={tones.neutral.border}
            thumbTintColor={tones.highlight.text}
            style={styles.slider}
          />
        </View>
        <View
          style={[
            styles.sample,
            { height: marker.width * pageWidth, backgroundColor: marker.colour },
          ]}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.target },
  sample: { width: 28, maxHeight: sizes.target, borderRadius: 14 },
});
