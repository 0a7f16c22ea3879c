import { memo, useMemo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { useCovered } from '../../context/CoveredContext';
import { usePageWords } from '../../hooks/usePageWords';
import { useTextSharing } from '../../hooks/useTextSharing';
import type { Page } from '../../lib/features/documents/types';
import { explain } from '../../lib/features/explain';
import { flowingText } from '../../lib/features/recognition/flow';
import { strings } from '../../lib/i18n';
import { sizes } from '../../lib/theme/tokens';
import { PagePicture } from '../page/PagePicture';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { SelectableText } from './SelectableText';

type Props = {
  page: Page;
  number: number;
  /** How much of the page has been read, while it is part of a run. Null while it waits. */
  progress?: number | null;
  /** By page id. A card that scrolls back in holds its height while it loads, or the list would jump. */
  heights: Map<string, number>;
};

const words = strings.recognition;
const THUMBNAIL = { width: 32, height: 38 };
const ICONS = {
  unread: 'circle-outline',
  waiting: 'clock-outline',
  failed: 'alert-circle-outline',
} as const;

function stepOf(
  { textPath, status }: Page,
  progress: Props['progress'],
): keyof typeof words.steps | null {
  if (progress !== undefined) return progress === null ? 'waiting' : 'reading';
  if (textPath) return null;
  return status === 'failed' ? 'failed' : 'unread';
}

/** A page as a step of the run, and then its text. */
export const PageTextCard = memo(function PageTextCard({
  page,
  number,
  progress,
  heights,
}: Props): ReactNode {
  const { hairline, secondary, tones } = usePalette();
  const { data, error, isLoading } = usePageWords(page);
  const covered = useCovered();
  const { copy } = useTextSharing();
  const text = useMemo(() => data && flowingText(data), [data]);
  const step = stepOf(page, progress);
  const name = strings.document.page(number);
  return (
    <Card
      onLayout={({ nativeEvent }) => heights.set(page.id, nativeEvent.layout.height)}
      style={(isLoading || covered) && { minHeight: heights.get(page.id) }}
    >
      <View style={[layout.row, styles.head]}>
        <View style={[layout.centre, THUMBNAIL]}>
          <PagePicture page={page} bounds={THUMBNAIL} />
        </View>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} weight={600}>
            {name}
          </Text>
          {step && (
            <Text variant="detail" tone={step === 'reading' ? 'text' : 'secondary'}>
              {words.steps[step]}
            </Text>
          )}
          {step === 'reading' && (
            <ProgressBar label={name} progress={progress ?? 0} tone="text" height={3} />
          )}
        </View>
        <View style={[layout.centre, styles.end]}>
          {step === 'reading' && <ActivityIndicator aria-hidden color={tones.text.accent} />}
          {step && step !== 'reading' && <Icon name={ICONS[step]} size={18} colour={secondary} />}
          {!step && text ? (
            <IconButton
              icon="content-copy"
              tone="text"
              label={words.copyPage(number)}
              onPress={() => copy([page])}
            />
          ) : null}
        </View>
      </View>
      {!covered && (data ?? error) && (
        <View style={[styles.body, { borderColor: hairline }]}>
          {text ? (
            <SelectableText text={text} />
          ) : (
            <Text tone={error ? 'danger' : 'secondary'}>
              {error ? explain(error) : words.noText}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  head: { minHeight: 62, paddingLeft: 12, paddingRight: 4, paddingVertical: 8 },
  titles: { flex: 1, gap: 2 },
  end: { width: sizes.target },
  body: { borderTopWidth: 1, padding: 12 },
});
