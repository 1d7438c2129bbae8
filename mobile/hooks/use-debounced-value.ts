import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_MS = 250;

export function useDebouncedValue<Value extends string | number>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, DEBOUNCE_MS), []);

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, value]);

  return debouncedValue;
}
