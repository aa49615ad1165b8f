import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext, useId, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {useFormContext} from '~context/FormContext';
import {useOverlayHost} from '~context/OverlayContext';
import {FormProvider} from '../forms/FormProvider';
import {useIsScreenFocused} from './useIsScreenFocused';

const Portal = ({label, placement, onClose, children}) => {
  const id = useId();
  const {renderLayer, closeLayer} = useOverlayHost();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeLayer(id);
    };
  }, [closeLayer, id]);

  useLayoutEffect(() => {
    renderLayer({id, label, placement, onClose, content: children});
  }, [children, id, label, onClose, placement, renderLayer]);

  return null;
};

/**
 * Shows `children` in the OverlayHost, with the owner's navigation and form
 * contexts, while the owner's screen is focused. `placement` is `bottom`,
 * `left` or `center`.
 */
export const Overlay = ({children, ...layerProps}) => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  // Provided again, so that a closing sheet keeps the values that it last showed.
  const form = useFormContext();
  const isOwnerFocused = useIsScreenFocused();

  if (!isOwnerFocused) {
    return null;
  }
  return (
    <Portal {...layerProps}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <FormProvider form={form}>{children}</FormProvider>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
};
