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
  const organisation = useOrganisation();
  const {taxRates} = organisation;
  const {updateOrganisation} = useOrganisationActions();
  const [isSaving, setIsSaving] = useState(false);

  /** If someone else has changed the list, this applies `changeRates` to theirs. */
  async function sendRates(changeRates, saved) {
    try {
      await updateOrganisation({
        taxRates: changeRates(saved.taxRates),
        expectedVersion: saved.version,
      });
    } catch (error) {
      if (error.code !== 'record_changed') {
        throw error;
      }
      await sendRates(changeRates, error.params.record);
    }
  }

  async function saveRates(changeRates, message) {
    setIsSaving(true);
    try {
      await sendRates(changeRates, organisation);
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
      saveRates(
        rates => _.union(rates, [rate]),
        t('settings.taxRates.added', {rate}),
      ),
    removeRate: rate =>
      saveRates(
        rates => _.without(rates, rate),
        t('settings.taxRates.removed', {rate}),
      ),
  };
}
