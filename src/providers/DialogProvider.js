import _ from 'lodash';
import {useMemo, useState} from 'react';
import {ChangesSheet} from '~components/changes/ChangesSheet';
import {ActionSheet} from '~components/overlays/ActionSheet';
import {ConfirmDialog} from '~components/overlays/ConfirmDialog';
import {OverlayHost} from '~components/overlays/OverlayHost';
import {PromptDialog} from '~components/overlays/PromptDialog';
import {DialogContext} from '~context/DialogContext';
import {useToastState} from './useToastState';

/**
 * Hosts dialogs, sheets and toasts. Their content renders here, so mount it
 * inside every provider that the content reads, and around the navigator.
 */
export const DialogProvider = ({children}) => {
  const [openDialogs, setOpenDialogs] = useState([]);
  const {toast, showToast} = useToastState();

  const dialogs = useMemo(() => {
    const openDialog = (Dialog, options) =>
      new Promise(resolve => {
        const id = _.uniqueId();
        const onResolve = result => {
          setOpenDialogs(current => current.filter(dialog => dialog.id !== id));
          resolve(result);
        };
        setOpenDialogs(current => [
          ...current,
          {id, Dialog, options, onResolve},
        ]);
      });

    return {
      confirm: options => openDialog(ConfirmDialog, options),
      prompt: options => openDialog(PromptDialog, options),
      alert: options => openDialog(ConfirmDialog, {...options, isAlert: true}),
      reviewChanges: options => openDialog(ChangesSheet, options),
      chooseAction: async options => {
        const action = await openDialog(ActionSheet, options);
        await action?.onPress?.();
        return action?.value ?? null;
      },
      showToast,
    };
  }, [showToast]);

  return (
    <DialogContext value={dialogs}>
      <OverlayHost toast={toast}>
        {children}
        {openDialogs.map(({id, Dialog, options, onResolve}) => (
          <Dialog key={id} {...options} onResolve={onResolve} />
        ))}
      </OverlayHost>
    </DialogContext>
  );
};
