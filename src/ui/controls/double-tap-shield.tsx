import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's own limit for the pause within a double tap. */
const DOUBLE_TAP_MS = 300;

/**
 * Blocks taps on its parent for a moment after it appears. Main buttons all stand in one place, so the second
 * half of a double tap on a sheet's Done would otherwise land on Save and issue the bill.
 */
export function DoubleTapShield() {
  const [active, setActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return active ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/**
 * Blocks taps for a moment each time `count` falls, as when a list loses a row and another control moves under
 * the thumb.
 */
export function ShieldAfterLoss({ count }: { count: number }) {
  const [seen, setSeen] = useState({ count, losses: 0 });
  if (count !== seen.count) setSeen({ count, losses: seen.losses + Number(count < seen.count) });
  return seen.losses > 0 && <DoubleTapShield key={seen.losses} />;
}
