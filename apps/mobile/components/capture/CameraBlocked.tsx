import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { usePrompts } from '../../context/PromptsContext';
import { useServices } from '../../context/ServicesContext';
import type { CameraTrouble } from '../../hooks/useLiveCamera';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

type Props = { trouble: CameraTrouble; onRetry: () => void };

const words = strings.capture;

export function CameraBlocked({ trouble, onRetry }: Props): ReactNode {
  const { openSettings } = useServices().camera;
  const { showError } = usePrompts();
  const denied = trouble === 'denied';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-off-outline"
        {...words.blocked[denied && !openSettings ? 'deniedInBrowser' : trouble]}
      >
        {denied && openSettings ? (
          <Button
            icon="cog-outline"
            label={words.openSettings}
            onPress={() => void openSettings().catch(showError)}
          />
        ) : (
          <Button variant="outline" icon="refresh" label={strings.common.retry} onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
