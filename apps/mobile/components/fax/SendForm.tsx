import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import { useFaxForm } from '../../hooks/useFaxForm';
import { strings } from '../../lib/i18n';
import { Button } from '../ui/Button';
import { ProgressCard } from '../ui/ProgressCard';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { CoverFields } from './CoverFields';
import { FaxFrame } from './FaxFrame';
import { LimitBanner } from './LimitBanner';
import { NumberFields } from './NumberFields';
import { PreviewStrip } from './PreviewStrip';
import { RangeField } from './RangeField';

const words = strings.fax;

export function SendForm(): ReactNode {
  const { pageOrder } = useOpenDocument();
  const form = useFaxForm();
  const { entry, hasCover, pages, stage } = form;
  const sheets = words.sheets(pages.indices.length, hasCover);

  useDiscardGuard(stage !== 'sent' && (hasCover || entry.text !== ''), words.discard);
  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (stage === 'sent') router.dismissTo('/faxes');
  }, [stage]);

  const footer = (
    <>
      <Text role="status" variant="detail" tone="secondary" centred>
        {sheets}
      </Text>
      <Button
        tone="fax"
        icon="send"
        label={words.send}
        busy={stage !== 'editing'}
        disabled={!form.ready}
        onPress={form.send}
      />
    </>
  );
  return (
    <FaxFrame footer={footer}>
      <LimitBanner {...pages} />
      <NumberFields entry={entry} onChange={form.setEntry} />
      <PreviewStrip {...pages} />
      {pageOrder.length > 1 && <RangeField {...pages} />}
      <CoverFields form={form} />
      {stage === 'preparing' && (
        <Sheet title={words.preparing} onClose={form.cancel}>
          <ProgressCard
            tone="fax"
            title={sheets}
            progress={pages.progress}
            onCancel={form.cancel}
          />
        </Sheet>
      )}
    </FaxFrame>
  );
}
