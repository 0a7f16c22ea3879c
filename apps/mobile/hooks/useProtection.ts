import { useMemo } from 'react';

import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { explain } from '../lib/features/explain';
import type { Access } from '../lib/features/protection/keeper';
import { strings } from '../lib/i18n';

const words = strings.protection;

export interface Protection {
  /**
   * A way into a document, after a prompt if it is locked; null if the user gives up. With
   * `needPassword`, a locked document's password is asked for unless it has been typed already.
   */
  unlock: (id: string, options?: { needPassword?: boolean }) => Promise<Access | null>;
  /** Asks for the password even when the document is open. */
  askPassword: (id: string) => Promise<Access | null>;
  /** For a locked document: says that this way out cannot carry the password, and asks. */
  confirmUnprotected: (way: keyof typeof words.unprotected) => Promise<boolean>;
}

export function useProtection(): Protection {
  const { keeper, library } = useServices();
  const { ask, confirm } = usePrompts();
  return useMemo(() => {
    async function askPassword(id: string): Promise<Access | null> {
      let access: Access | null = null;
      const typed = await ask({
        title: words.askTitle,
        message: words.askMessage((await library.details(id)).title),
        label: words.password,
        action: words.proceed,
        secret: true,
        validate: (password) =>
          keeper.tryPassword(id, password).then((granted) => {
            access = granted;
            return null;
          }, explain),
      });
      return typed === null ? null : access;
    }

    return {
      askPassword,
      async unlock(id, { needPassword = false } = {}) {
        const { locked } = await library.details(id);
        const open = await keeper.access(id);
        if (open && (!locked || !needPassword || open.password !== null)) return open;
        if (needPassword || (await keeper.status(id)).biometrics !== 'on') return askPassword(id);
        // Whatever keeps the biometric prompt from passing, the password is its fallback.
        return keeper.tryBiometrics(id).catch(() => askPassword(id));
      },
      confirmUnprotected: (way) =>
        confirm({
          title: words.unprotectedTitle,
          message: words.unprotected[way],
          action: words.proceed,
        }),
    };
  }, [keeper, library, ask, confirm]);
}
