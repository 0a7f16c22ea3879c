import { faxRequestSchema } from '@flatleaf/contract/fax';
import { useLocales } from 'expo-localization';
import { useRef, useState } from 'react';
import { z } from 'zod';

import { useOpenDocument } from '../context/OpenDocumentContext';
import { usePrompts } from '../context/PromptsContext';
import { serviceHook, useServices } from '../context/ServicesContext';
import { paperOfRegion } from '../lib/features/export/paper';
import { countryOfRegion } from '../lib/features/fax/countries';
import { readNumber, type NumberEntry } from '../lib/features/fax/number';
import { createSender } from '../lib/features/fax/sender';
import { installIdOf } from '../lib/features/preferences/preferences';
import { strings } from '../lib/i18n';
import { useFaxPages, type FaxPages } from './useFaxPages';
import { useLongTask } from './useLongTask';
import { useOutbox } from './useOutbox';
import { usePremium } from './usePremium';
import { useProtection } from './useProtection';
import { useStoredValue } from './useStoredValue';

const useSender = serviceHook(createSender);

const coverSchema = faxRequestSchema.pick({
  coverNote: true,
  senderName: true,
  senderNumber: true,
});
type Cover = Record<keyof z.infer<typeof coverSchema>, string>;

export interface FaxForm {
  entry: NumberEntry;
  setEntry: (entry: NumberEntry) => void;
  cover: Cover;
  changeCover: (changes: Partial<Cover>) => void;
  coverProblems: Partial<Record<keyof Cover, string[]>>;
  hasCover: boolean;
  pages: FaxPages;
  ready: boolean;
  /** `preparing` is the wait, after Send, for a PDF that is not finished yet. */
  stage: 'editing' | 'preparing' | 'sending' | 'sent';
  send: () => void;
  /** Takes Send back, for as long as the pages are being prepared. */
  cancel: () => void;
}

export function useFaxForm(): FaxForm {
  const { preferences, cryptography } = useServices();
  const { id, locked } = useOpenDocument();
  const { confirm, showError } = usePrompts();
  const { confirmUnprotected } = useProtection();
  const { ensure } = usePremium();
  const outbox = useOutbox();
  const sender = useSender();
  const { senderName = '', senderNumber = '' } = useStoredValue(sender).data ?? {};
  const [{ regionCode }] = useLocales();
  const [entry, setEntry] = useState({ text: '', country: countryOfRegion(regionCode) });
  const [typed, setTyped] = useState<Partial<Cover>>({});
  const [stage, setStage] = useState<FaxForm['stage']>('editing');
  // A second tap can come before the render that disables the button.
  const pressed = useRef(false);
  const pages = useFaxPages(paperOfRegion(entry.country));

  const toNumber = readNumber(entry).number;
  const cover = { coverNote: '', senderName, senderNumber, ...typed };
  const hasCover = cover.coverNote.trim() !== '';
  const checked = coverSchema.safeParse(hasCover ? cover : {});

  /** Asks whatever must be asked first. */
  async function maySend(): Promise<boolean> {
    if (!(await ensure('fax'))) return false;
    if (!(await sender.read()).agreed && !(await confirm(strings.fax.notice))) return false;
    const details = { senderName: cover.senderName, senderNumber: cover.senderNumber };
    await sender.update(() => ({ ...details, agreed: true }));
    return !locked || confirmUnprotected('fax');
  }

  const task = useLongTask(async (signal) => {
    if (!toNumber || !(await maySend())) return false;
    const installId = await installIdOf(preferences, cryptography.uuid);
    setStage('preparing');
    const pdf = await pages.finished();
    if (signal.aborted) return false;
    setStage('sending');
    await outbox.send(id, { toNumber, installId, ...checked.data }, pdf);
    return true;
  });

  function edit(): void {
    pressed.current = false;
    setStage('editing');
  }

  return {
    entry,
    setEntry,
    cover,
    changeCover: (changes) => setTyped((before) => ({ ...before, ...changes })),
    coverProblems: checked.error ? z.flattenError(checked.error).fieldErrors : {},
    hasCover,
    pages,
    ready: toNumber !== null && checked.success && !pages.problem && !pages.overLimit,
    stage: stage === 'preparing' && pages.size ? 'sending' : stage,
    send() {
      if (pressed.current) return;
      pressed.current = true;
      setStage('sending');
      task.mutate(undefined, {
        onSuccess: (sent) => (sent ? setStage('sent') : edit()),
        onError(error) {
          edit();
          showError(error);
        },
      });
    },
    cancel() {
      task.cancel();
      task.reset();
      edit();
    },
  };
}
