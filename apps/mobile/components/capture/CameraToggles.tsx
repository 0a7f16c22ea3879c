import type { ReactNode } from 'react';

import { FILTER_ICONS, useFilterMenu } from '../../hooks/useFilterMenu';
import type { FilterChoice } from '../../lib/features/documents/page';
import { strings } from '../../lib/i18n';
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

export function CameraToggles({
  auto,
  torch,
  hasTorch,
  filter,
  onAuto,
  onTorch,
  onFilter,
}: Props): ReactNode {
  const openFilterMenu = useFilterMenu();
  const chooseFilter = async (): Promise<void> =>
    onFilter((await openFilterMenu(filter)) ?? filter);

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
        icon={FILTER_ICONS[filter]}
        label={words.shortFilters[filter]}
        aria-label={words.colourModeIs(words.filters[filter])}
        onPress={() => void chooseFilter()}
      />
    </>
  );
}
