import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import { usePremium } from '../../hooks/usePremium';
import type { Recognition } from '../../hooks/useRecognition';
import { useTextSharing } from '../../hooks/useTextSharing';
import { explain } from '../../lib/features/explain';
import { FREE_RECOGNITIONS_A_DAY } from '../../lib/features/premium/standing';
import { languageOf } from '../../lib/features/recognition/language';
import { hasSavedText } from '../../lib/features/recognition/plan';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ProgressCard } from '../ui/ProgressCard';
import { Text } from '../ui/Text';
import { DownloadCard } from './DownloadCard';

type Props = { recognition: Recognition };

const words = strings.recognition;

/** The foot of the Text view: the work under way, or else what can be done next. */
export function TextActions({ recognition }: Props): ReactNode {
  const { language, plan, download, progress, error, start, cancel } = recognition;
  const { pages } = useOpenDocument();
  const { premium, recognitionsLeft } = usePremium();
  const { copy, share } = useTextSharing();

  if (download) return <DownloadCard download={download} onCancel={cancel} />;
  if (progress) {
    const fractions = Object.values(progress.unsaved).map((fraction) => fraction ?? 0);
    const saved = progress.total - fractions.length;
    return (
      <ProgressCard
        title={words.reading}
        detail={words.pagesRead(saved, progress.total)}
        progress={fractions.reduce((sum, fraction) => sum + fraction, saved) / progress.total}
        tone="text"
        onCancel={cancel}
      />
    );
  }

  const startIcon = error ? 'refresh' : 'text-recognition';
  const sending = { tone: 'text', variant: 'outline', style: styles.half } as const;
  return (
    <>
      {error && <Banner tone="danger" message={explain(error)} />}
      {plan && !premium && (
        <Text variant="detail" tone="secondary" centred>
          {plan.counted
            ? words.freeToFinish
            : words.left(recognitionsLeft, FREE_RECOGNITIONS_A_DAY)}
        </Text>
      )}
      {plan && (
        <Button
          tone="text"
          icon={plan.counted || recognitionsLeft > 0 ? startIcon : 'crown'}
          label={
            error
              ? strings.common.retry
              : words.start[plan.kind](plan.pages.length, languageOf(language).name)
          }
          onPress={start}
        />
      )}
      {hasSavedText(pages) && (
        <View style={styles.pair}>
          <Button
            {...sending}
            icon="content-copy"
            label={words.copyAll}
            onPress={() => copy(pages)}
          />
          <Button
            {...sending}
            variant={plan ? 'outline' : 'main'}
            icon="share-variant"
            label={words.share}
            onPress={() => share(pages)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: 8 },
  half: { flex: 1, paddingHorizontal: 8 },
});
