import { usePrompts } from '../context/PromptsContext';
import { FILTERS } from '../lib/features/capture/adjust';
import type { FilterChoice } from '../lib/features/documents/page';
import { strings } from '../lib/i18n';
import type { IconName } from '../lib/theme/tokens';

const words = strings.capture;

export const FILTER_ICONS: Record<FilterChoice, IconName> = {
  color: 'palette-outline',
  grayscale: 'gradient-vertical',
  bw: 'circle-half-full',
  enhanced: 'creation-outline',
};

const OPTIONS = FILTERS.map((value) => ({
  value,
  label: words.filters[value],
  icon: FILTER_ICONS[value],
}));

/** Asks for a filter. Null when the menu is closed without one. */
export function useFilterMenu(): (selected?: FilterChoice) => Promise<FilterChoice | null> {
  const { choose } = usePrompts();
  return (selected) => choose({ title: words.colourMode, options: OPTIONS, selected });
}
