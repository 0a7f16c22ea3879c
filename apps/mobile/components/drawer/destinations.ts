import { strings } from '../../lib/i18n';
import type { IconName } from '../../lib/theme/tokens';

export interface Destination {
  path: string;
  label: string;
  icon: IconName;
}

export const destinations: Destination[] = [
  { path: '/', label: strings.library.title, icon: 'view-grid-outline' },
  { path: '/signatures', label: strings.markup.signatures.title, icon: 'draw' },
  { path: '/faxes', label: strings.fax.history.title, icon: 'fax' },
  { path: '/trash', label: strings.library.trash.title, icon: 'trash-can-outline' },
  { path: '/paywall', label: strings.common.premium, icon: 'crown-outline' },
  { path: '/settings', label: strings.settings.title, icon: 'cog-outline' },
];
