import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFaxActions, type FaxAction } from '../../hooks/useFaxActions';
import { useTask } from '../../hooks/useTask';
import { canCancel, canRetry, hasEnded } from '../../lib/features/fax/job';
import { displayNumber } from '../../lib/features/fax/number';
import type { FaxJob } from '../../lib/features/fax/types';
import { strings } from '../../lib/i18n';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { Button } from '../ui/Button';

type Props = { job: FaxJob; title: string | undefined };

interface Offer {
  action: FaxAction;
  label: string;
  icon?: IconName;
  tone: Tone;
  suits: (job: FaxJob) => boolean;
}

const { common } = strings;
const words = strings.fax.history;

const offers: Offer[] = [
  { action: 'cancel', label: common.cancel, icon: 'close', tone: 'danger', suits: canCancel },
  { action: 'remove', label: words.remove, tone: 'neutral', suits: hasEnded },
  { action: 'retry', label: common.retry, icon: 'refresh', tone: 'fax', suits: canRetry },
  {
    action: 'share',
    label: words.confirmation,
    icon: 'share-variant-outline',
    tone: 'fax',
    suits: ({ status }) => status === 'delivered',
  },
];

export function JobActions({ job, title }: Props): ReactNode {
  const actions = useFaxActions(job, title);
  const { run, busy } = useTask();
  const suitable = offers.filter(({ suits }) => suits(job));
  if (suitable.length === 0) return null;
  return (
    <View style={styles.actions}>
      {suitable.map(({ action, label, icon, tone }) => (
        <Button
          key={action}
          variant="quiet"
          {...{ label, icon, tone }}
          aria-label={words.actionOn(label, displayNumber(job.toNumber))}
          disabled={busy}
          onPress={() => run(actions[action])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', margin: -8 },
});
