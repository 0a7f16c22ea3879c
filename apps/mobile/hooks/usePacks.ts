import { LANGUAGES, type Language, type LanguageCode } from '@flatleaf/contract/languages';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { BUILT_IN, languageForLocale } from '../lib/features/recognition/language';
import { fetchPackList } from '../lib/features/recognition/packServer';
import {
  ensurePack,
  installedPacks,
  removePack,
  type Download,
} from '../lib/features/recognition/packs';
import { strings } from '../lib/i18n';

const INSTALLED = ['packs', 'installed'];
const words = strings.recognition.packs;

export function useDeviceLanguage(): LanguageCode {
  return languageForLocale(useLocales()[0].languageTag);
}

export function useInstalledPacks(): LanguageCode[] {
  const services = useServices();
  const { data } = useQuery({
    queryKey: INSTALLED,
    queryFn: () => installedPacks(services),
    staleTime: 0,
  });
  return data ?? [BUILT_IN];
}

export type ListedLanguage = Language & {
  installed: boolean;
  /** The size of its pack, or why there is none to download. Absent while that is unknown. */
  note?: string;
};

interface LanguageList {
  /** Those on the device first. */
  languages: ListedLanguage[];
  /** Why the server's packs are unknown. */
  error: Error | null;
  retry: () => void;
}

export function useLanguageList(): LanguageList {
  const { serverUrl } = useServices();
  const installed = useInstalledPacks();
  const {
    data: offered,
    error,
    refetch,
  } = useQuery({
    queryKey: ['packs', 'offered'],
    queryFn: ({ signal }) => fetchPackList(serverUrl, signal),
    staleTime: 0,
  });

  function listed(language: Language): ListedLanguage {
    const entry = { ...language, installed: installed.includes(language.code) };
    const pack = offered?.find(({ code }) => code === language.code);
    if (language.code === BUILT_IN) return { ...entry, note: words.builtIn };
    if (pack) return { ...entry, note: words.size(pack.size) };
    return offered && !entry.installed ? { ...entry, note: words.unavailable } : entry;
  }

  const languages = LANGUAGES.map(listed).sort(
    (a, b) => Number(b.installed) - Number(a.installed) || (a.name < b.name ? -1 : 1),
  );
  return { languages, error, retry: () => void refetch() };
}

interface PackChanges {
  /** The download that is under way. */
  download: Download | null;
  install: (code: LanguageCode, signal: AbortSignal) => Promise<void>;
  remove: (code: LanguageCode) => Promise<void>;
}

export function usePackChanges(): PackChanges {
  const services = useServices();
  const client = useQueryClient();
  const [download, setDownload] = useState<Download | null>(null);
  const relist = (): Promise<void> => client.invalidateQueries({ queryKey: INSTALLED });
  return {
    download,
    install: (code, signal) =>
      ensurePack(services, code, signal, setDownload)
        .then(relist)
        .finally(() => setDownload(null)),
    remove: (code) => removePack(services, code).then(relist),
  };
}
