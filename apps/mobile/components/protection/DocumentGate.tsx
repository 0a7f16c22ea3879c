import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { OpenDocumentContext } from '../../context/OpenDocumentContext';
import { useServices } from '../../context/ServicesContext';
import { useDocument } from '../../hooks/useDocuments';
import { DocumentMissingError } from '../../lib/features/documents/errors';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { LoadingState } from '../ui/LoadingState';
import { Screen } from '../ui/Screen';
import { ToolScreen } from '../ui/ToolScreen';
import { Curtain } from './Curtain';
import { UnlockScreen } from './UnlockScreen';

type Props = { id: string; children: ReactNode };

/** Stands before every screen of a document. Without the key there is nothing for them to show. */
export function DocumentGate({ id, children }: Props): ReactNode {
  const { keeper } = useServices();
  const { data, error, refetch } = useDocument(id);
  useEffect(() => keeper.visit(id), [keeper, id]);

  const shut = data === null;
  const [lastOpen, setLastOpen] = useState(data);
  if (data && data !== lastOpen) setLastOpen(data);

  if (error) {
    return (
      <ToolScreen title={strings.common.appName} fullBleed>
        <ErrorState
          title={strings.storage.cannotOpen}
          error={error}
          onRetry={error instanceof DocumentMissingError ? undefined : () => void refetch()}
        >
          <Button
            variant="quiet"
            label={strings.storage.toLibrary}
            onPress={() => router.dismissTo('/')}
          />
        </ErrorState>
      </ToolScreen>
    );
  }
  if (data === undefined) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <Curtain guarded={data?.locked ?? true} cover={shut && <UnlockScreen id={id} />}>
      {lastOpen && <OpenDocumentContext value={lastOpen}>{children}</OpenDocumentContext>}
    </Curtain>
  );
}
