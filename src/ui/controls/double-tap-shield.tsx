import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's own limit for the pause within a double tap. */
const DOUBLE_TAP_MS = 300;

/**
 * Takes the taps on its parent for a moment after it appears. Main actions all stand in one place, so the
 * second half of a double tap on a sheet's Done would otherwise land on Save and issue the bill.
 */
export function DoubleTapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}

/** The same each time `count` falls, such as that of a list's rows: something else has then come under the thumb. */
export function ShieldAfterLoss({ count }: { count: number }) {
  const [seen, setSeen] = useState({ count, losses: 0 });
  if (count !== seen.count) setSeen({ count, losses: seen.losses + Number(count < seen.count) });
  return seen.losses > 0 && <DoubleTapShield key={seen.losses} />;
}
