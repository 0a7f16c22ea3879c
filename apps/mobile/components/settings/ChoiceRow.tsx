import type { ReactNode } from 'react';
import { usePreferences } from '../../context/PreferencesContext';
import { usePrompts } from '../../context/PromptsContext';
import { usePreferenceChange } from '../../hooks/usePreferenceChange';
import type { Preferences } from '../../lib/features/preferences/preferences';
import type { IconName, Tone } from '../../lib/theme/tokens';
import { optionsOf } from '../ui/optionsOf';
import { SettingsRow } from '../ui/SettingsRow';

type Setting = 'defaultColour' | 'defaultFormat' | 'defaultQuality' | 'appearance';

type Props<Name extends Setting> = {
  setting: Name;
  label: string;
  values: Record<Preferences[Name], string>;
  details?: Record<Preferences[Name], string>;
  icon: IconName;
  tone?: Tone;
};

export function ChoiceRow<Name extends Setting>({
  setting,
  values,
  details,
  ...row
}: Props<Name>): ReactNode {
  const selected = usePreferences()[setting];
  const change = usePreferenceChange();
  const { choose } = usePrompts();

  async function pick(): Promise<void> {
    const chosen = await choose({
      title: row.label,
      options: optionsOf(values, details),
      selected,
    });
    if (chosen) change({ [setting]: chosen });
  }

  return <SettingsRow {...row} value={values[selected]} onPress={() => void pick()} />;
}
