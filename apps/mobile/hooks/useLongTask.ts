import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useRef } from 'react';
import { Platform } from 'react-native';

import { logFault } from '../lib/platform/log';

type LongTask<Input, Result> = UseMutationResult<Result, Error, Input> & { cancel: () => void };

/** Work that is cancelled with its screen. A phone stays awake for it, since sleep would halt it. */
export function useLongTask<Result, Input = void>(
  work: (signal: AbortSignal, input: Input) => Promise<Result>,
): LongTask<Input, Result> {
  const running = useRef<AbortController>(null);
  const task = useMutation({
    mutationFn: (input: Input) => work((running.current = new AbortController()).signal, input),
  });
  useEffect(() => () => running.current?.abort(), []);

  const tag = useId();
  useEffect(() => {
    if (!task.isPending || Platform.OS === 'web') return;
    activateKeepAwakeAsync(tag).catch(logFault);
    return () => void deactivateKeepAwake(tag).catch(logFault);
  }, [task.isPending, tag]);

  return { ...task, cancel: () => running.current?.abort() };
}
