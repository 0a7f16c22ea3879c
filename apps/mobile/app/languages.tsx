import { isCancellation } from '@flatleaf/engine/model/failure';
import type { ReactNode } from 'react';

import { DownloadCard } from '../components/recognition/DownloadCard';
import { PackRow } from '../components/recognition/PackRow';
import { Banner } from '../components/ui/Banner';
import { SettingsGroup } from '../components/ui/SettingsGroup';
import { ToolScreen } from '../components/ui/ToolScreen';
import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { useLongTask } from '../hooks/useLongTask';
import { useLanguageList, usePackChanges, type ListedLanguage } from '../hooks/usePacks';
import { useTask } from '../hooks/useTask';
import { explain } from '../lib/features/explain';
import { strings } from '../lib/i18n';

const words = strings.recognition.packs;

export default function LanguagesRoute(): ReactNode {
  const { serverUrl } = useServices();
  const { confirm, toast } = usePrompts();
  const { languages, error, retry } = useLanguageList();
  const { download, install, remove } = usePackChanges();
  const { run } = useTask();
  const fetching = useLongTask(async (signal, { code, name }: ListedLanguage) => {
    await install(code, signal);
    toast({ message: words.ready(name), tone: 'success' });
    if (error) retry();
  });

  async function askToRemove({ code, name }: ListedLanguage): Promise<void> {
    if (await confirm({ ...words.removal(name), destructive: true })) await remove(code);
  }

  const failure = fetching.isError && !isCancellation(fetching.error) && (
    <Banner
      tone="danger"
      message={explain(fetching.error)}
      action={{ label: strings.common.retry, onPress: () => fetching.mutate(fetching.variables) }}
    />
  );
  const absent = languages.filter(({ installed }) => !installed);
  return (
    <ToolScreen
      title={words.title}
      subtitle={words.subtitle}
      icon="translate"
      tone="text"
      footer={download ? <DownloadCard download={download} onCancel={fetching.cancel} /> : failure}
    >
      {error && !failure && <Banner tone="warning" message={explain(error)} />}
      <SettingsGroup label={words.installed}>
        {languages
          .filter(({ installed }) => installed)
          .map((language) => (
            <PackRow
              key={language.code}
              language={language}
              onPress={() => run(() => askToRemove(language))}
            />
          ))}
      </SettingsGroup>
      {absent.length > 0 && (
        <SettingsGroup label={words.available}>
          {absent.map((language) => (
            <PackRow
              key={language.code}
              language={language}
              disabled={fetching.isPending || serverUrl === null}
              onPress={() => fetching.mutate(language)}
            />
          ))}
        </SettingsGroup>
      )}
    </ToolScreen>
  );
}
