import { timeoutManager } from '@tanstack/react-query';

const timers = new Set<ReturnType<typeof setTimeout>>();

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timers.add(timer);
    return timer;
  },
  // Each call reads the global function, which `jest.useFakeTimers` replaces.
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

// TanStack Query leaves a retry's delay running when its query is removed, which keeps a Jest worker from exiting.
afterAll(() => {
  jest.useRealTimers();
  timers.forEach((timer) => clearTimeout(timer));
});
