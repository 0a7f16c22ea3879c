import { createContext, use, useState, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { explain } from '../lib/features/explain';
import type { IconName, Tone } from '../lib/theme/tokens';

export interface Confirmation {
  title: string;
  message: string;
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export interface Question {
  title: string;
  message?: string;
  label: string;
  initial?: string;
  action: string;
  secret?: boolean;
  numeric?: boolean;
  /** What is wrong with the text, or null to accept it. The dialog stays open until then. */
  validate?: (text: string) => string | null | Promise<string | null>;
}

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Not shown, but found by a picker's search. */
  keywords?: string;
  icon?: IconName;
  tone?: Tone;
  badge?: string;
  badgeTone?: Tone;
  disabled?: boolean;
}

export interface Choice<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** The present value, where the options are the states of one setting. */
  selected?: Value;
}

export interface Notice {
  message: string;
  tone?: 'neutral' | 'success' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
  /** Called when the toast goes away without its action having been pressed. */
  onEnd?: () => void;
}

export interface Prompts {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  ask: (question: Question) => Promise<string | null>;
  choose: <Value>(choice: Choice<Value>) => Promise<Value | null>;
  toast: (notice: Notice) => void;
  showError: (error: unknown) => void;
}

type Wanted =
  | ({ kind: 'confirm' } & Confirmation)
  | ({ kind: 'ask' } & Question)
  | ({ kind: 'choose' } & Choice<unknown>);

export type OpenPrompt = Wanted & { id: number; answer: (value: unknown) => void };
export type OpenNotice = Notice & { id: number; close: (acted: boolean) => void };

interface State {
  prompts: Prompts;
  /** Shown one at a time, oldest first. */
  queue: OpenPrompt[];
  notice: OpenNotice | null;
  /** How many always-dark screens are in front. */
  darkScreens: number;
  /** Makes prompts dark until the returned function is called. */
  darken: () => () => void;
}

function createPromptStore(): StoreApi<State> {
  let lastId = 0;
  return createStore<State>((set, get) => {
    const open = <Answer,>(wanted: Wanted): Promise<Answer | null> =>
      new Promise((resolve) => {
        const id = ++lastId;
        const answer = (value: unknown): void => {
          set({ queue: get().queue.filter((prompt) => prompt.id !== id) });
          resolve(value as Answer | null);
        };
        set({ queue: [...get().queue, { ...wanted, id, answer }] });
      });

    const toast = (notice: Notice): void => {
      const id = ++lastId;
      const close = (acted: boolean): void => {
        if (get().notice?.id !== id) return;
        set({ notice: null });
        (acted ? notice.action?.onPress : notice.onEnd)?.();
      };
      get().notice?.close(false);
      set({ notice: { ...notice, id, close } });
    };

    return {
      queue: [],
      notice: null,
      darkScreens: 0,
      darken() {
        set({ darkScreens: get().darkScreens + 1 });
        return () => set({ darkScreens: get().darkScreens - 1 });
      },
      prompts: {
        confirm: async (confirmation) =>
          (await open({ kind: 'confirm', ...confirmation })) !== null,
        ask: (question) => open({ kind: 'ask', ...question }),
        choose: (choice) => open({ kind: 'choose', ...choice }),
        toast,
        showError: (error) => toast({ message: explain(error), tone: 'danger' }),
      },
    };
  });
}

const PromptsContext = createContext<StoreApi<State> | null>(null);

export function PromptsProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(createPromptStore);
  return <PromptsContext value={store}>{children}</PromptsContext>;
}

export function usePromptState<Part>(select: (state: State) => Part): Part {
  const store = use(PromptsContext);
  if (!store) throw new Error('Prompts need a PromptsProvider above them.');
  return useStore(store, select);
}

/** The result never changes, so it is safe in dependency lists. */
export function usePrompts(): Prompts {
  return usePromptState((state) => state.prompts);
}
