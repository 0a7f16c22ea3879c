import type { Size } from '@flatleaf/engine/model/plane';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DocumentSummary } from '../../lib/features/documents/summary';
import { PagePicture } from '../page/PagePicture';
import { Tile } from '../ui/Tile';

type Props = { summary: DocumentSummary; bounds?: Size };

const IN_A_ROW = { width: 42, height: 52 };

/** A document's first page. A locked document shows only a lock. */
export function CoverPicture({ summary, bounds = IN_A_ROW }: Props): ReactNode {
  return (
    <View style={[styles.frame, bounds]}>
      {summary.cover ? (
        <PagePicture page={summary.cover} bounds={bounds} />
      ) : (
        <Tile icon="lock" tone="protect" size={bounds === IN_A_ROW ? 42 : 88} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
