import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasEnded, needsApp } from '../../lib/features/fax/job';
import { displayNumber } from '../../lib/features/fax/number';
import type { FaxJob } from '../../lib/features/fax/types';
import { strings } from '../../lib/i18n';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Tile } from '../ui/Tile';
import { JobActions } from './JobActions';

type Props = { job: FaxJob; title: string | undefined; offline: boolean };

const words = strings.fax.history;

const looks: Record<FaxJob['status'], { icon: IconName; tone: Tone }> = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  uploading: { icon: 'tray-arrow-up', tone: 'fax' },
  sending: { icon: 'fax', tone: 'fax' },
  delivered: { icon: 'check-circle-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

function remarkOn(job: FaxJob, offline: boolean): string | null {
  if (hasEnded(job)) return job.errorMessage;
  if (!needsApp(job)) return words.handedOver;
  const delay = offline ? words.offline : (job.hold ?? (job.misses > 0 && words.unreachable));
  return delay ? `${delay} ${words.keepOpen}` : words.keepOpen;
}

export const JobRow = memo(function JobRow({ job, title, offline }: Props): ReactNode {
  const look = looks[job.status];
  const remark = remarkOn(job, offline);
  const number = displayNumber(job.toNumber);
  return (
    <Card role="group" aria-label={words.faxTo(number)} style={styles.card}>
      <View style={styles.row}>
        <Tile {...look} />
        <View style={styles.facts}>
          <Text weight={600}>{number}</Text>
          {title ? (
            <Text variant="detail" numberOfLines={1}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail" tone="secondary">
            {strings.fax.sheets(job.pages, job.cover)}
          </Text>
          <View aria-live="polite" style={styles.standing}>
            <Badge label={words.statuses[job.status]} tone={look.tone} />
            <Text variant="caption" tone="secondary">
              {words.time(job.createdAt)}
            </Text>
          </View>
        </View>
      </View>
      {remark ? (
        <Text variant="detail" tone={job.status === 'failed' ? 'danger' : 'secondary'}>
          {remark}
        </Text>
      ) : null}
      <JobActions job={job} title={title} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 12, gap: 8 },
  row: { flexDirection: 'row', gap: 12 },
  facts: { flex: 1 },
  standing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, marginTop: 6 },
});
