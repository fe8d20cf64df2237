import { useRef, useState } from 'react';

export const SAVE_FAILED = "Couldn't save. Try again";

export interface Task {
  status: 'idle' | 'busy' | 'failed' | 'done';
  run: (work: () => Promise<void>) => void;
}

/** Work that must happen once. A second tap does nothing, unless the first try failed. */
export function useTask(): Task {
  const [status, setStatus] = useState<Task['status']>('idle');
  // State would be too late: two taps can arrive before one render.
  const hasStarted = useRef(false);

  const run: Task['run'] = (work) => {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setStatus('busy');
    work().then(
      () => setStatus('done'),
      () => {
        hasStarted.current = false;
        setStatus('failed');
      },
    );
  };
  return { status, run };
}
