/** fraction is from 0 to 1. A rejection means that the task was cancelled and must stop. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** Yields to the event loop at each new percent, so that the screen paints and Cancel responds. */
export function createProgressReporter(
  signal: AbortSignal,
  onPercentChange: (percent: number) => void,
): ProgressReporter {
  let lastPercent: number | null = null;
  return async (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent !== lastPercent) {
      lastPercent = percent;
      onPercentChange(percent);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    if (signal.aborted) throw new Error(`The task was cancelled at ${percent}%`);
  };
}

/** Returns the reporter of a step that covers startFraction to endFraction of the whole task. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  startFraction: number,
  endFraction: number,
): ProgressReporter {
  return (fraction) => reportProgress(startFraction + fraction * (endFraction - startFraction));
}
