import {
  createContext,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../FixedRegion';
import { CoveredView, useModalCover } from './ScreenCover';

interface ModalLayerProps {
  label: string;
  /** Called for Android's back button. */
  onClose(): void;
  children: ReactNode;
}

/** The layers opened from inside a modal, by id, from the lowest to the highest. */
type NestedLayers = ReadonlyMap<string, ModalLayerProps>;
type LayersUpdater = (update: (layers: NestedLayers) => NestedLayers) => void;

/** iOS drops a presentation that starts while another modal is animating, and the app then ignores touches. */
const ANIMATION_TYPE = Platform.OS === 'ios' ? 'none' : 'fade';

const LayersContext = createContext<LayersUpdater | null>(null);

/**
 * A full-screen layer that is open while it is mounted.
 *
 * A layer inside another one shares its native `Modal`: when two nested ones unmount together, iOS
 * dismisses only the inner one. Its children therefore see the React contexts of the outer layer.
 */
export function ModalLayer(props: ModalLayerProps) {
  const updateLayers = useContext(LayersContext);
  return updateLayers ? (
    <NestedLayer layer={props} updateLayers={updateLayers} />
  ) : (
    <ModalWindow {...props} />
  );
}

function ModalWindow(baseLayer: ModalLayerProps) {
  const cover = useModalCover();
  const [nestedLayers, updateLayers] = useState<NestedLayers>(new Map());
  const layers = [['base', baseLayer] as const, ...nestedLayers];
  const topLayer = [...nestedLayers.values()].at(-1) ?? baseLayer;

  return (
    <Modal
      aria-label={topLayer.label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={cover ? BackHandler.exitApp : topLayer.onClose}
    >
      {/* A layer opened from an action bar does not inherit its font limit. */}
      <MaxFontScaleContext value={undefined}>
        <CoveredView cover={cover}>
          <LayersContext value={updateLayers}>
            {layers.map(([id, layer]) => (
              <View
                key={id}
                aria-hidden={layer !== topLayer}
                collapsable={false}
                style={StyleSheet.absoluteFill}
              >
                {layer.children}
              </View>
            ))}
          </LayersContext>
        </CoveredView>
      </MaxFontScaleContext>
    </Modal>
  );
}

function NestedLayer({
  layer,
  updateLayers,
}: {
  layer: ModalLayerProps;
  updateLayers: LayersUpdater;
}) {
  const id = useId();
  useLayoutEffect(
    () => updateLayers(layers => new Map(layers).set(id, layer)),
    [id, layer, updateLayers],
  );
  useLayoutEffect(
    () => () =>
      updateLayers(
        layers => new Map([...layers].filter(([layerId]) => layerId !== id)),
      ),
    [id, updateLayers],
  );
  return null;
}
