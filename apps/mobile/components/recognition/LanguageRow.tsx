import type { LanguageCode } from '@flatleaf/contract/languages';
import { useState, type ReactNode } from 'react';

import { useOpenDocument } from '../../context/OpenDocumentContext';
import { useDeviceLanguage, useInstalledPacks } from '../../hooks/usePacks';
import type { Recognition } from '../../hooks/useRecognition';
import { languageOf } from '../../lib/features/recognition/language';
import { strings } from '../../lib/i18n';
import { RowCard } from '../ui/RowCard';
import { LanguagePicker } from './LanguagePicker';

type Props = { recognition: Recognition };

const words = strings.recognition.packs;

export function LanguageRow({ recognition: { language, progress, prepare } }: Props): ReactNode {
  const { ocrLanguage } = useOpenDocument();
  const deviceLanguage = useDeviceLanguage();
  const installed = useInstalledPacks().includes(language);
  const [picking, setPicking] = useState(false);

  function choose(code: LanguageCode): void {
    setPicking(false);
    prepare(code, code !== (ocrLanguage ?? deviceLanguage));
  }

  return (
    <>
      <RowCard
        icon="translate"
        tone="text"
        title={languageOf(language).name}
        detail={`${words.language} · ${installed ? words.installed : words.needsDownload}`}
        onPress={progress ? undefined : () => setPicking(true)}
      />
      {picking && (
        <LanguagePicker selected={language} onChoose={choose} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
