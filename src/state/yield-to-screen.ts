import { AppState } from 'react-native';

/**
 * Lets the screen draw in the middle of long work. Only a timer does: on a phone `setImmediate` is a microtask.
 * Android stops timers behind another app, so there the work goes straight on.
 */
export async function yieldToScreen(): Promise<void> {
  if (AppState.currentState === 'background') return;
  await new Promise<void>((resolve) => {
    const leaving = AppState.addEventListener('change', goOn);
    setTimeout(goOn);
    function goOn() {
      leaving.remove();
      resolve();
    }
  });
}
