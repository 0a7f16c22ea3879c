import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Underlay } from './Underlay';

type Place = (id: string, overlay: ReactNode) => void;

const LayerContext = createContext<Place | null>(null);

type Props = { children: ReactNode };

/**
 * Draws the sheets and dialogs opened anywhere inside it. They are not native modals, which would
 * sit above a lock screen and keep iOS from presenting the share sheet or a picker.
 */
export function OverlayLayer({ children }: Props): ReactNode {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const place = useCallback<Place>((id, overlay) => {
    setOverlays((before) => {
      const after = new Map(before).set(id, overlay);
      if (!overlay) after.delete(id);
      return after;
    });
  }, []);
  return (
    <LayerContext value={place}>
      <Underlay covered={overlays.size > 0}>{children}</Underlay>
      {[...overlays].map(([id, overlay], index) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          <Underlay covered={index < overlays.size - 1}>{overlay}</Underlay>
        </View>
      ))}
    </LayerContext>
  );
}

/** Moves its children to the nearest layer. Outside any, they are drawn where they stand. */
export function Lifted({ children }: Props): ReactNode {
  const place = use(LayerContext);
  const id = useId();
  useLayoutEffect(() => place?.(id, children), [place, id, children]);
  useLayoutEffect(() => () => place?.(id, null), [place, id]);
  return place ? null : children;
}
