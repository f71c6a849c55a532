import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** What each portal shows, by its id, topmost last. */
type Layers = ReadonlyMap<string, ReactNode>;

const SetLayers = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/** Draws its children, and over them whatever is put in a `Portal` among them. */
export function PortalHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<Layers>(new Map());
  // Android would merge a collapsable view into its parent, and draw its raised children above later layers.
  return (
    <SetLayers value={setLayers}>
      <View collapsable={false} style={styles.base}>
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <View key={id} collapsable={false} style={styles.layer}>
          {layer}
        </View>
      ))}
    </SetLayers>
  );
}

/** Draws its children in the `PortalHost`, so they see the contexts around the host and not those around this. */
export function Portal({ children }: { children: ReactNode }) {
  const id = useId();
  const setLayers = use(SetLayers)!;
  // Before the frame is painted, so that a field inside never shows stale text.
  useLayoutEffect(() => setLayers((layers) => new Map(layers).set(id, children)), [setLayers, id, children]);
  // Apart from the update, so that a layer keeps its place when it changes.
  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id))),
    [setLayers, id],
  );
  return null;
}

const styles = StyleSheet.create({
  base: { flex: 1, pointerEvents: 'box-none' },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
