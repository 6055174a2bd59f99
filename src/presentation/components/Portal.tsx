import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

/** Null content removes the layer. */
type SetLayer = (layerId: string, content: ReactNode) => void;

const PortalContext = createContext<SetLayer>(() => {
  throw new Error('Portal requires a PortalHost');
});

/**
 * Draws sheets and dialogs above the navigator. They are not native modals, because iOS cannot
 * show two sibling modals and a modal would cover the snackbar.
 */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback<SetLayer>((layerId, content) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content === null) nextLayers.delete(layerId);
      else nextLayers.set(layerId, content);
      return nextLayers;
    });
  }, []);

  // Screen readers reach only the top layer. Without `collapsable={false}`, toggling
  // `aria-hidden` would add and remove a native view and re-parent everything inside it.
  return (
    <PortalContext value={setLayer}>
      <View collapsable={false} aria-hidden={layers.size > 0} className="flex-1">
        {children}
      </View>
      {[...layers].map(([layerId, content], index) => (
        <View
          key={layerId}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          className="absolute inset-0"
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/** Renders `children` in the host. They see the host's contexts, not those around the portal. */
export function Portal({ children }: { children: ReactElement }): null {
  const setLayer = use(PortalContext);
  const layerId = useId();
  useLayoutEffect(() => setLayer(layerId, children), [setLayer, layerId, children]);
  useLayoutEffect(() => () => setLayer(layerId, null), [setLayer, layerId]);
  return null;
}
