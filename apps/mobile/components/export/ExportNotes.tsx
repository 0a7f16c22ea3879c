import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { usePrompts } from '../../context/PromptsContext';
import type { ExportForm } from '../../hooks/useExportForm';
import { usePhotoAccess } from '../../hooks/usePhotoAccess';
import { usePremium } from '../../hooks/usePremium';
import { FREE_RECOGNITIONS_A_DAY } from '../../lib/features/premium/standing';
import { strings } from '../../lib/i18n';
import { Note } from './Note';

const words = strings.export;

type Props = { form: ExportForm; printing: boolean };

export function ExportNotes({ form, printing }: Props): ReactNode {
  const { premium, recognitionsLeft, allows, ensure } = usePremium();
  const { showError } = usePrompts();
  const photos = usePhotoAccess();
  const { format, text } = form.choices;
  const reads = !printing && format === 'pdf' && form.unread && text === 'read';
  return (
    <>
      {reads && !premium && (
        <Note
          icon="text-recognition"
          tone="text"
          message={strings.recognition.left(recognitionsLeft, FREE_RECOGNITIONS_A_DAY)}
        />
      )}
      {form.suggestsHd && (
        <Note
          icon="high-definition-box"
          tone="brand"
          message={words.suggestHd}
          action={{ label: words.useHd, onPress: () => form.change({ quality: 'hd' }) }}
        />
      )}
      {!printing && photos?.denied && (
        <Note
          icon="image-off-outline"
          tone="warning"
          message={words.photosDenied}
          action={{
            label: words.openSettings,
            onPress: () => void openSettings().catch(showError),
          }}
        />
      )}
      {!printing && form.locked && format === 'pdf' && (
        <Note icon="lock-outline" tone="protect" message={words.encrypted} />
      )}
      {!allows('noFooter') && (
        <Note
          icon="crown-outline"
          tone="premium"
          message={words.footerNotice}
          action={{
            label: words.removeFooter,
            'aria-label': words.removeFooterLabel,
            onPress: () => void ensure('noFooter').catch(showError),
          }}
        />
      )}
    </>
  );
}
