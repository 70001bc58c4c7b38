import { DomainError } from '@bargemark/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useToast } from '../components/feedback/Toast';
import { NetworkError } from '../core/http/errors';
import { describeError } from '../utils/describeError';

import { useDevice } from './useServices';

export interface Action<Input> {
  /** Starts the action, unless it is already running. */
  start: (input: Input) => void;
  isPending: boolean;
  error: Error | null;
}

interface ActionOptions {
  /** Set to false where the screen shows `error` itself. */
  showsErrorToast?: boolean;
}

/** Wraps something that the user starts: it runs once per double tap, and its failure is shown. */
export function useAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  { showsErrorToast = true }: ActionOptions = {},
): Action<Input> {
  const { crashReporter } = useDevice();
  const showToast = useToast();
  // `isPending` changes only on the next render, too late for the second tap.
  const isRunningRef = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: (failure) => {
      const isExpected = failure instanceof DomainError || failure instanceof NetworkError;
      if (!isExpected) crashReporter.reportError(failure);
      if (showsErrorToast) showToast(describeError(failure), 'danger');
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function start(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { start, isPending, error };
}
