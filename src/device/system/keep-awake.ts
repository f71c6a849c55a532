import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the component is mounted, where the phone or the browser allows it. */
export function useScreenAwake(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
