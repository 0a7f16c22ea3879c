import type { ReactNode } from 'react';

import { useListing } from '../../hooks/useDocuments';
import { strings } from '../../lib/i18n';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

const words = strings.backup;

export function BackupContents(): ReactNode {
  const kept = useListing().data?.documents.filter(({ deletedAt }) => deletedAt === null);
  return (
    <SettingsGroup label={words.contents}>
      <SettingsRow
        icon="file-document-multiple-outline"
        label={words.documents}
        detail={words.documentsDetail}
        value={kept?.filter(({ locked }) => !locked).length.toString()}
      />
      <SettingsRow
        icon="lock-outline"
        tone="protect"
        label={words.locked}
        detail={words.lockedDetail}
        value={kept?.filter(({ locked }) => locked).length.toString()}
      />
      <SettingsRow icon="draw" tone="sign" label={words.others} />
    </SettingsGroup>
  );
}
