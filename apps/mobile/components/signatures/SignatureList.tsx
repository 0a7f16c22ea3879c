import type { ReactNode } from 'react';

import { useSignatures } from '../../hooks/useSignatures';
import type { Signature } from '../../lib/features/markup/signatures';
import { strings } from '../../lib/i18n';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { SignatureRow } from './SignatureRow';

type Props = { onChoose?: (signature: Signature) => void };

const words = strings.markup.signatures;

export function SignatureList({ onChoose }: Props): ReactNode {
  const { data, error, refetch } = useSignatures();
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!data) return <LoadingState />;
  if (data.length === 0)
    return <EmptyState icon="draw" tone="sign" title={words.empty} message={words.emptyHint} />;
  return data.map((signature) => (
    <SignatureRow
      key={signature.id}
      signature={signature}
      onPress={onChoose && (() => onChoose(signature))}
    />
  ));
}
