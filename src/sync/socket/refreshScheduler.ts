import type { ApiTag } from '@/api/tags';

/** One write often causes several events. Those within this time cause one refresh. */
const BATCH_DELAY_MS = 150;
/** While events keep arriving, the time from the end of one refresh to the start of the next. */
const COOLDOWN_MS = 1_000;

export type RefreshScheduler = { scheduleRefresh(tag: ApiTag): void; cancelRefreshes(): void };

/** Throttles `refreshTag` for each tag. Refreshes never overlap, because each would abort the one before it. */
export function createRefreshScheduler(refreshTag: (tag: ApiTag) => Promise<unknown>): RefreshScheduler {
  const changedTags = new Set<ApiTag>();
  /** A tag has an entry from its first event until a cooldown passes without one. */
  const timersByTag = new Map<ApiTag, ReturnType<typeof setTimeout>>();

  function startTimer(tag: ApiTag, delayMs: number): void {
    const timer = setTimeout(() => refreshIfChanged(tag), delayMs);
    timersByTag.set(tag, timer);
  }

  function refreshIfChanged(tag: ApiTag): void {
    if (!changedTags.has(tag)) return void timersByTag.delete(tag);
    changedTags.delete(tag);
    void refreshTag(tag).finally(() => {
      if (timersByTag.has(tag)) startTimer(tag, COOLDOWN_MS);
    });
  }

  return {
    scheduleRefresh(tag) {
      changedTags.add(tag);
      if (!timersByTag.has(tag)) startTimer(tag, BATCH_DELAY_MS);
    },
    cancelRefreshes() {
      for (const timer of timersByTag.values()) clearTimeout(timer);
      timersByTag.clear();
    },
  };
}
