import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../account';
import { useSocketEvent } from '../socket';

const REPORT_INTERVAL_MS = 3_000;
const TYPING_TIMEOUT_MS = 5_000;

type Typist = { memberId: string; name: string; expiresAt: number };

/** Returns a function to call on each keystroke. */
export function useTypingReporter(roomId: string): () => void {
  const { socket } = useAccount();
  const reportedAtRef = useRef(0);
  return () => {
    if (Date.now() - reportedAtRef.current < REPORT_INTERVAL_MS) return;
    if (socket.send('typing', { roomId })) reportedAtRef.current = Date.now();
  };
}

export function useTypingNames(roomId: string): string[] {
  // Ordered by `expiresAt`.
  const [typists, setTypists] = useState<Typist[]>([]);
  const [firstTypist] = typists;

  function removeTypist(memberId: string): void {
    setTypists((current) => current.filter((typist) => typist.memberId !== memberId));
  }

  useSocketEvent('typing', (event) => {
    if (event.roomId !== roomId) return;
    const typist = { ...event, expiresAt: Date.now() + TYPING_TIMEOUT_MS };
    removeTypist(event.memberId);
    setTypists((current) => [...current, typist]);
  });
  useSocketEvent('message.new', (message) => message.roomId === roomId && removeTypist(message.senderId));

  useEffect(() => {
    if (!firstTypist) return;
    const timer = setTimeout(() => removeTypist(firstTypist.memberId), firstTypist.expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [firstTypist]);

  return typists.map(({ name }) => name).sort();
}
