import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { Badge } from '../ui/Badge';

type Props = { status: Page['status'] };

/** Lies over the middle of a page that is not ready. */
export function PageStatus({ status }: Props): ReactNode {
  if (status === 'ready') return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.status]}>
      {status === 'pending' ? (
        <Badge solid label={strings.document.processing} />
      ) : (
        <Badge solid tone="danger" label={strings.document.failed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
