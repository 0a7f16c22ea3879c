import type { ReactNode } from 'react';
import { strings } from '../../lib/i18n';
import { explain } from '../../lib/features/explain';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type Props = { error: unknown; title?: string; onRetry?: () => void; children?: ReactNode };

export function ErrorState({
  error,
  title = strings.common.failed,
  onRetry,
  children,
}: Props): ReactNode {
  return (
    <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={explain(error)}>
      {onRetry && <Button icon="refresh" label={strings.common.retry} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}
