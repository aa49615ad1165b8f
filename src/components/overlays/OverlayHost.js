import _ from 'lodash';
import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayContext} from '~context/OverlayContext';
import {ToastContext} from '~context/ToastContext';
import {useIsMotionReduced} from '~hooks/useIsMotionReduced';
import {OverlayLayer} from './OverlayLayer';

/** Orders layers and toasts by when they opened. */
export const getNextSequenceNumber = () => Number(_.uniqueId());

/**
 * Stacks every Overlay above `children`, in the order of opening. It replaces
 * Modal, because iOS cannot present a second modal, a share sheet or a picker
 * while one is presented or dismissing.
 */
export const OverlayHost = ({toast, children}) => {
  const [layers, setLayers] = useState([]);
  const isMotionReduced = useIsMotionReduced();

  const host = useMemo(
    () => ({
      renderLayer: layer =>
        setLayers(current =>
          current.some(other => other.id === layer.id)
            ? current.map(other =>
                other.id === layer.id ? {...other, ...layer} : other,
              )
            : [...current, {...layer, sequenceNumber: getNextSequenceNumber()}],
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
  // A layer that opens later leaves the toast behind it, or its controls would move when the toast hides.
  const toastLayer = layers.findLast(
    layer => !layer.isClosing && layer.sequenceNumber < toast?.sequenceNumber,
  );

  return (
    <OverlayContext value={host}>
      <View
        style={styles.app}
        collapsable={false}
        aria-hidden={Boolean(topLayer)}>
        <ToastContext value={toastLayer ? null : toast}>
          {children}
        </ToastContext>
      </View>
      {layers.map(layer => (
        <ToastContext
          key={layer.id}
          value={layer === toastLayer ? toast : null}>
          <OverlayLayer
            layer={layer}
            isTop={layer === topLayer}
            isAnimated={!isMotionReduced}
            onClosed={removeLayer}
          />
        </ToastContext>
      ))}
    </OverlayContext>
  );
};

const styles = StyleSheet.create({
  app: {flex: 1},
});
