import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePreferences } from '../../context/PreferencesContext';
import { useDeviceLanguage, useInstalledPacks } from '../../hooks/usePacks';
import { usePreferenceChange } from '../../hooks/usePreferenceChange';
import { usePremium } from '../../hooks/usePremium';
import { languageOf } from '../../lib/features/recognition/language';
import { strings } from '../../lib/i18n';
import { Badge } from '../ui/Badge';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';
import { SwitchRow } from '../ui/SwitchRow';

const words = strings.recognition;
const auto = {
  icon: 'text-recognition',
  tone: 'text',
  label: words.auto,
  detail: words.autoDetail,
} as const;

export function RecognitionSettings(): ReactNode {
  const { autoRecognise } = usePreferences();
  const change = usePreferenceChange();
  const { premium } = usePremium();
  const language = useDeviceLanguage();
  const installed = useInstalledPacks();
  const names = installed.map((code) => languageOf(code).name);
  return (
    <SettingsGroup label={words.settings}>
      <SettingsRow
        icon="translate"
        tone="text"
        label={words.packs.title}
        detail={names.join(', ')}
        onPress={() => router.navigate('/languages')}
      />
      {premium ? (
        <SwitchRow
          {...auto}
          detail={
            installed.includes(language) ? auto.detail : words.autoWaits(languageOf(language).name)
          }
          value={autoRecognise}
          onChange={(on) => change({ autoRecognise: on })}
        />
      ) : (
        <SettingsRow
          {...auto}
          trailing={<Badge tone="premium" icon="crown" label={strings.common.premium} />}
          onPress={() => router.navigate('/paywall')}
        />
      )}
    </SettingsGroup>
  );
}
