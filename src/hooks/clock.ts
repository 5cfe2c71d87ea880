import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { formatIsoDay } from 'src/utils/dates';

const TICK_INTERVAL_MS = 60_000;

/** Calls `readValue` every minute and on returning to the app. */
function useClock<Value>(readValue: () => Value): Value {
  const [value, setValue] = useState(readValue);
  useEffect(() => {
    const updateValue = (): void => setValue(readValue());
    const timer = setInterval(updateValue, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateValue);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [readValue]);
  return value;
}

const readNow = (): Date => new Date();
const readToday = (): string => formatIsoDay(new Date());

export function useNow(): Date {
  return useClock(readNow);
}

/** The local day as `YYYY-MM-DD`. It renders again only when the day changes. */
export function useToday(): string {
  return useClock(readToday);
}
