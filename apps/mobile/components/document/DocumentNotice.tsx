import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenDocument } from '../../context/OpenDocumentContext';
import { useServices } from '../../context/ServicesContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { usePageQueue } from '../../hooks/usePageQueue';
import { useTask } from '../../hooks/useTask';
import type { Page } from '../../lib/features/documents/types';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';
import { layout } from '../ui/layout';

type Props = { page: Page };

/** What is amiss with the document or the page in view, and the way out. */
export function DocumentNotice({ page }: Props): ReactNode {
  const { library } = useServices();
  const { id, deletedAt } = useOpenDocument();
  const { restore } = useDocumentActions();
  const queue = usePageQueue();
  const { run } = useTask();
  const retry = (): Promise<unknown> => queue.retry(library.open(id), page.id);

  if (!deletedAt && page.status !== 'failed') return null;
  return (
    <View style={[layout.column, styles.notice]}>
      {deletedAt ? (
        <Banner
          tone="warning"
          message={strings.document.inTrash}
          action={{ label: strings.library.trash.restore, onPress: () => run(() => restore([id])) }}
        />
      ) : (
        <Banner
          tone="danger"
          message={strings.document.failedNotice}
          action={{ label: strings.common.retry, onPress: () => run(retry) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: 8 } });
