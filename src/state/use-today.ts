import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { dayInIndia, msUntilTomorrow, type Day } from '@/domain/base/dates';

/** The date in India, which moves on at midnight even while the screen stays open. */
export function useToday(): Day {
  const [today, setToday] = useState(() => dayInIndia(Date.now()));
  useEffect(() => {
    const update = () => setToday(dayInIndia(Date.now()));
    const midnight = setTimeout(update, msUntilTomorrow(Date.now()) + 1000);
    // Timers do not run while the phone sleeps.
    const waking = AppState.addEventListener('change', update);
    return () => {
      clearTimeout(midnight);
      waking.remove();
    };
  }, [today]);
  return today;
}
