const SAMPLE_WINDOW_MS = 10_000;
const MIN_SAMPLE_SPAN_MS = 1_000;

/** Returns a function that takes the bytes sent so far and estimates the seconds left from the recent rate. */
export function createTimeLeftEstimator(totalBytes: number): (bytesSent: number) => number | null {
  let samples: { time: number; bytesSent: number }[] = [];
  return (bytesSent) => {
    const time = Date.now();
    samples = samples.filter((sample) => time - sample.time <= SAMPLE_WINDOW_MS);
    const [oldest] = samples;
    samples.push({ time, bytesSent });
    if (!oldest || time - oldest.time < MIN_SAMPLE_SPAN_MS || bytesSent <= oldest.bytesSent) return null;
    const bytesPerSecond = ((bytesSent - oldest.bytesSent) * 1000) / (time - oldest.time);
    return Math.ceil((totalBytes - bytesSent) / bytesPerSecond);
  };
}
