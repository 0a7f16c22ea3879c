import type { Paper } from '@flatleaf/engine/model/pdf';
import { useLocales } from 'expo-localization';

import { paperOfRegion } from '../lib/features/export/paper';

export function useLocalPaper(): Paper {
  return paperOfRegion(useLocales()[0].regionCode);
}
