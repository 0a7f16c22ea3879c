import type { Paper } from '@flatleaf/engine/model/pdf';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { usePalette } from '../../context/AppearanceContext';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { Measured } from '../ui/Measured';
import { Sheet } from '../ui/Sheet';
import { FaxedPage } from './FaxedPage';

type Props = { page: Page; number: number; paper: Paper; onClose: () => void };

/** About the lines that a fax machine prints on a sheet. */
const PIXELS = 2200;

export function CloseUpSheet({ page, number, paper, onClose }: Props): ReactNode {
  const { desk } = usePalette();
  const { previewOf, asItArrives } = strings.fax;
  return (
    <Sheet title={previewOf(number)} subtitle={asItArrives} onClose={onClose} fullBleed>
      <View style={[styles.desk, { backgroundColor: desk }]}>
        <Measured>
          {(bounds) => (
            <ResumableZoom extendGestures maxScale={4}>
              <FaxedPage page={page} paper={paper} bounds={bounds} pixels={PIXELS} />
            </ResumableZoom>
          )}
        </Measured>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ desk: { flex: 1, padding: sizes.gutter, overflow: 'hidden' } });
