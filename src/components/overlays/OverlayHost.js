import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayContext} from '~context/OverlayContext';
import {useIsMotionReduced} from '~hooks/useIsMotionReduced';
import {OverlayLayer} from './OverlayLayer';

/**
 * Stacks every Overlay above `children`, in the order of opening. It replaces
 * Modal, because iOS cannot present a second modal, a share sheet or a picker
 * while one is presented or dismissing.
 */
export const OverlayHost = ({children}) => {
  const [layers, setLayers] = useState([]);
  const isMotionReduced = useIsMotionReduced();

  const host = useMemo(
    () => ({
      renderLayer: layer =>
        setLayers(current =>
          current.some(other => other.id === layer.id)
            ? current.map(other => (other.id === layer.id ? layer : other))
            : [...current, layer],
        ),
      closeLayer: id =>
        setLayers(current =>
          current.map(layer =>
            layer.id === id ? {...layer, isClosing: true} : layer,
          ),
        ),
    }),
    [],
  );
  const removeLayer = useCallback(
    id => setLayers(current => current.filter(layer => layer.id !== id)),
    [],
  );
  const topLayer = layers.findLast(layer => !layer.isClosing);

  return (
    <OverlayContext value={host}>
      <View
        style={styles.app}
        collapsable={false}
        aria-hidden={Boolean(topLayer)}>
        {children}
      </View>
      {layers.map(layer => (
        <OverlayLayer
          key={layer.id}
          layer={layer}
          isTop={layer === topLayer}
          isAnimated={!isMotionReduced}
          onClosed={removeLayer}
        />
      ))}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  app: {flex: 1},
});
