import { useState } from 'react';

import { findRefusedInput, type RefusedInput } from '@/sync/writes/refusedInput';

import { useAccount } from './account';

type ReopenedForm<Values> = {
  refusedInput: RefusedInput<Values> | undefined;
  /** Call it once the form is saved. Until then, closing the form loses nothing. */
  discardRefusedInput: () => void;
};

/** Reads the input of the refused write `writeId` once, for the form that reopens it. */
export function useRefusedInput<Values>(writeId: string | undefined): ReopenedForm<Values> {
  const { writeQueue } = useAccount();
  const [refusedInput] = useState(() => findRefusedInput<Values>(writeQueue.store.getState().writes, writeId));
  return { refusedInput, discardRefusedInput: () => refusedInput?.writeIds.forEach(writeQueue.discardWrite) };
}
