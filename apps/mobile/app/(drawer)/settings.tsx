import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { PremiumRow } from '../../components/premium/PremiumRow';
import { AppLockRow } from '../../components/protection/AppLockRow';
import { RecognitionSettings } from '../../components/recognition/RecognitionSettings';
import { BrandCard } from '../../components/settings/BrandCard';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SettingsGroup } from '../../components/ui/SettingsGroup';
import { SettingsRow } from '../../components/ui/SettingsRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TopHeader } from '../../components/ui/TopHeader';
import { usePreferences } from '../../context/PreferencesContext';
import { usePreferenceChange } from '../../hooks/usePreferenceChange';
import { strings } from '../../lib/i18n';

const words = strings.settings;

export default function SettingsRoute(): ReactNode {
  const { autoShutter } = usePreferences();
  const change = usePreferenceChange();
  return (
    <Screen>
      <TopHeader title={words.title} />
      <ScrollBody>
        <BrandCard />
        <SettingsGroup label={words.scanning}>
          <ChoiceRow
            setting="defaultColour"
            label={words.colour}
            values={words.colours}
            icon="palette-outline"
            tone="edit"
          />
          <SwitchRow
            icon="camera-iris"
            tone="edit"
            label={words.autoShutter}
            detail={words.autoShutterDetail}
            value={autoShutter}
            onChange={(on) => change({ autoShutter: on })}
          />
        </SettingsGroup>
        <SettingsGroup label={words.exporting}>
          <ChoiceRow
            setting="defaultFormat"
            label={words.format}
            values={strings.export.formats}
            details={words.formatDetails}
            icon="file-document-outline"
          />
          <ChoiceRow
            setting="defaultQuality"
            label={words.quality}
            values={strings.export.qualities}
            details={words.qualityDetails}
            icon="tune-variant"
          />
        </SettingsGroup>
        <RecognitionSettings />
        <SettingsGroup label={words.yours}>
          <SettingsRow
            icon="draw"
            tone="sign"
            label={strings.markup.signatures.title}
            onPress={() => router.navigate('/signatures')}
          />
          <AppLockRow />
          <SettingsRow
            icon="backup-restore"
            tone="backup"
            label={strings.backup.title}
            detail={strings.backup.rowDetail}
            onPress={() => router.navigate('/backup')}
          />
        </SettingsGroup>
        <SettingsGroup label={words.app}>
          <ChoiceRow
            setting="appearance"
            label={words.appearance}
            values={words.appearances}
            icon="theme-light-dark"
          />
          <PremiumRow />
        </SettingsGroup>
      </ScrollBody>
    </Screen>
  );
}
