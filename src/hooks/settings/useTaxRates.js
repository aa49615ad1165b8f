import {LAWFUL_GST_RATES} from '@kaambahi/domain/gst/rates';
import _ from 'lodash';
import {useState} from 'react';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisationActions} from '../organisation/useOrganisationActions';
import {useOrganisation} from '../useSession';

/** Each change replaces the whole list, so no other may start while `isSaving`. */
export function useTaxRates() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {taxRates} = useOrganisation();
  const {updateOrganisation} = useOrganisationActions();
  const [isSaving, setIsSaving] = useState(false);

  async function saveRates(rates, message) {
    setIsSaving(true);
    try {
      await updateOrganisation({taxRates: rates});
      dialogs.showToast({message});
    } finally {
      setIsSaving(false);
    }
  }

  return {
    taxRates,
    suggestedRates: _.difference(LAWFUL_GST_RATES, taxRates),
    isSaving,
    addRate: rate =>
      saveRates([...taxRates, rate], t('settings.taxRates.added', {rate})),
    removeRate: rate =>
      saveRates(
        _.without(taxRates, rate),
        t('settings.taxRates.removed', {rate}),
      ),
  };
}
