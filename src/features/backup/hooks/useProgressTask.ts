import { useEffect, useRef, useState } from 'react';

import { createProgressReporter, type ProgressReporter } from '../services/progress';

type Task = (reportProgress: ProgressReporter, signal: AbortSignal) => Promise<void>;

interface ProgressTask {
  /** Null while no task runs. */
  percent: number | null;
  runTask: (task: Task) => Promise<void>;
  cancelTask: () => void;
}

/** Tracks the progress of a task, and cancels it when the component unmounts. */
export function useProgressTask(): ProgressTask {
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(task: Task): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setPercent(0);
    try {
      await task(createProgressReporter(signal, setPercent), signal);
    } finally {
      setPercent(null);
    }
  }

  return { percent, runTask, cancelTask: () => controllerRef.current?.abort() };
}
