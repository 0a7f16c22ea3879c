import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { BackupContents } from '../components/backup/BackupContents';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Hero } from '../components/ui/Hero';
import { ProgressCard } from '../components/ui/ProgressCard';
import { ToolScreen } from '../components/ui/ToolScreen';
import { useBackup } from '../hooks/useBackup';
import { strings } from '../lib/i18n';

const words = strings.backup;

export default function BackupRoute(): ReactNode {
  const { lastCreated, start, cancel, running, verdict } = useBackup();
  const footer = running ? (
    <ProgressCard
      tone="backup"
      title={words[running.work]}
      detail={words.keepOpen}
      progress={running.progress}
      onCancel={cancel}
    />
  ) : (
    <>
      <Button
        tone="backup"
        icon="archive-arrow-down-outline"
        label={words.create}
        onPress={() => start('creating')}
      />
      <Button
        variant="outline"
        tone="backup"
        icon="restore"
        label={words.restore}
        onPress={() => start('restoring')}
      />
    </>
  );
  return (
    <ToolScreen
      // A new verdict starts the screen from its top, where the banner is.
      key={verdict?.message}
      title={words.title}
      subtitle={lastCreated ? words.last(format(lastCreated, 'PP')) : words.never}
      icon="backup-restore"
      tone="backup"
      footer={footer}
    >
      {verdict && <Banner {...verdict} />}
      <Hero
        tone="backup"
        icon="shield-check-outline"
        title={words.heroTitle}
        message={words.heroMessage}
      />
      <BackupContents />
      <Banner tone="neutral" message={words.restoreNote} />
    </ToolScreen>
  );
}
