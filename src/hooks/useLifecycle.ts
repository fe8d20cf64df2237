import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/dates';

import { useActions } from './useApp';

/** Opens the store, and keeps it in step with the clock and with returns to the foreground. */
export function useLifecycle(): void {
  const { open, resume, checkClock } = useActions();

  useEffect(() => {
    void open();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') void resume();
    });
    return () => subscription.remove();
  }, [open, resume]);

  // On the minute, which catches midnight and also a clock or time zone that was changed.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = (): void => {
      checkClock();
      timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    tick();
    return () => clearTimeout(timer);
  }, [checkClock]);
}
