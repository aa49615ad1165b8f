import {hasValidCheckCharacter} from '@kaambahi/domain/gst/gstin';
import {useRef} from 'react';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/**
 * Returns a function that resolves to whether a parsed GSTIN may be saved. It
 * asks about a wrong check character once, and never about `savedGstin`.
 */
export function useConfirmGstin(savedGstin) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const confirmedGstinRef = useRef(savedGstin);

  return async gstin => {
    if (
      !gstin ||
      gstin === confirmedGstinRef.current ||
      hasValidCheckCharacter(gstin)
    ) {
      return true;
    }
    const isConfirmed = await dialogs.confirm({
      title: t('clients.mistypedGstin.title'),
      message: t('clients.mistypedGstin.message', {gstin}),
      confirmLabel: t('clients.mistypedGstin.confirm'),
      cancelLabel: t('clients.mistypedGstin.cancel'),
    });
    if (isConfirmed) {
      confirmedGstinRef.current = gstin;
    }
    return isConfirmed;
  };
}
