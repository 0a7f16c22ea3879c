import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ListedLanguage } from '../../hooks/usePacks';
import { BUILT_IN } from '../../lib/features/recognition/language';
import { strings } from '../../lib/i18n';
import { IconButton } from '../ui/IconButton';
import { SettingsRow } from '../ui/SettingsRow';

type Props = {
  language: ListedLanguage;
  disabled?: boolean;
  /** Removes a pack that is on the device, and downloads one that is not. */
  onPress: () => void;
};

const words = strings.recognition.packs;

export function PackRow({ language, ...control }: Props): ReactNode {
  const { code, name, nativeName, installed, note } = language;
  return (
    <SettingsRow
      icon={installed ? 'check' : 'translate'}
      tone={installed ? 'success' : 'text'}
      label={name}
      detail={[nativeName !== name && nativeName, note].filter(Boolean).join(' · ')}
      trailing={
        code !== BUILT_IN && (
          <IconButton
            {...control}
            icon={installed ? 'trash-can-outline' : 'tray-arrow-down'}
            tone={installed ? 'danger' : 'text'}
            label={installed ? words.remove(name) : words.download(name)}
            style={styles.button}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ button: { margin: -4 } });
