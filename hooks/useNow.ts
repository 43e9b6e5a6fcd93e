import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** The current time, updated every minute so that due times and ages stay correct on an open screen. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);
  return now;
}
