import type { IconName, Tone } from '../../lib/theme/tokens';

const icons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  premium: 'crown-outline',
};

export function toneIcon(tone: Tone): IconName {
  return icons[tone] ?? 'information-outline';
}
