import type { ReactNode } from 'react';

import { usePrompts } from '../../context/PromptsContext';
import { FILTERS } from '../../lib/features/capture/adjust';
import type { FilterChoice } from '../../lib/features/documents/page';
import { strings } from '../../lib/i18n';
import type { IconName } from '../../lib/theme/tokens';
import { CaptionedButton } from './CaptionedButton';

type Props = {
  auto: boolean;
  torch: boolean;
  hasTorch: boolean;
  filter: FilterChoice;
  onAuto: (on: boolean) => void;
  onTorch: (on: boolean) => void;
  onFilter: (filter: FilterChoice) => void;
};

const words = strings.capture;

const ICONS: Record<FilterChoice, IconName> = {
  color: 'palette-outline',
  grayscale: 'gradient-vertical',
  bw: 'circle-half-full',
  enhanced: 'creation-outline',
};

export function CameraToggles({
  auto,
  torch,
  hasTorch,
  filter,
  onAuto,
  onTorch,
  onFilter,
}: Props): ReactNode {
  const { choose } = usePrompts();

  async function chooseFilter(): Promise<void> {
    const options = FILTERS.map((value) => ({
      value,
      label: words.filters[value],
      icon: ICONS[value],
    }));
    onFilter((await choose({ title: words.colourMode, options, selected: filter })) ?? filter);
  }

  return (
    <>
      <CaptionedButton
        icon={auto ? 'camera-timer' : 'gesture-tap'}
        label={auto ? words.auto : words.manual}
        aria-label={words.autoShutter}
        on={auto}
        onPress={() => onAuto(!auto)}
      />
      <CaptionedButton
        icon={torch ? 'flash' : 'flash-off'}
        label={words.flash}
        on={torch}
        disabled={!hasTorch}
        onPress={() => onTorch(!torch)}
      />
      <CaptionedButton
        icon={ICONS[filter]}
        label={words.shortFilters[filter]}
        aria-label={words.colourModeIs(words.filters[filter])}
        onPress={() => void chooseFilter()}
      />
    </>
  );
}
