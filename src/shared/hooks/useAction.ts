import { useRef, useState } from 'react';
import { useShowNotice } from '../components/overlay/NoticeProvider';
import { describeFailure } from '../format/describeFailure';

/** Runs one task at a time: a call that is made during another is ignored, as a double tap is. */
export function useExclusiveTask() {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning };
}

/** Runs what a button does, and shows a failure as a notice. */
export function useAction(
  failureMessage = 'That didn’t work, and nothing was changed. Try again.',
) {
  const showNotice = useShowNotice();
  const { runTask, isRunning } = useExclusiveTask();

  function runAction(action: () => Promise<unknown>): void {
    runTask(action).catch((error: unknown) => showNotice(describeFailure(error, failureMessage)));
  }

  return { runAction, isRunning };
}
