import { useMutation } from '@tanstack/react-query';

import { usePrompts } from '../context/PromptsContext';

export interface Task {
  run: (work: () => Promise<unknown>) => void;
  busy: boolean;
}

/** Runs what the user asked for, and shows the reason if it fails. */
export function useTask(): Task {
  const { showError } = usePrompts();
  const { mutate, isPending } = useMutation({
    mutationFn: (work: () => Promise<unknown>) => work(),
    onError: (error) => showError(error),
  });
  return { run: mutate, busy: isPending };
}
