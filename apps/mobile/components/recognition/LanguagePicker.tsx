import type { LanguageCode } from '@flatleaf/contract/languages';
import type { ReactNode } from 'react';

import type { Option } from '../../context/PromptsContext';
import { useLanguageList } from '../../hooks/usePacks';
import { strings } from '../../lib/i18n';
import { PickerSheet } from '../ui/PickerSheet';

type Props = {
  selected: LanguageCode;
  onChoose: (language: LanguageCode) => void;
  onClose: () => void;
};

const words = strings.recognition.packs;

export function LanguagePicker(picker: Props): ReactNode {
  const options = useLanguageList().languages.map(
    ({ code, name, nativeName, installed, note }): Option<LanguageCode> => ({
      value: code,
      label: name,
      detail: nativeName === name ? undefined : nativeName,
      badge: installed ? words.installed : note,
      badgeTone: installed ? 'success' : 'neutral',
    }),
  );
  return (
    <PickerSheet {...picker} title={words.pick} searchLabel={words.search} options={options} />
  );
}
