import {organisationSetupSchema} from '@kaambahi/domain/schemas/organisation';
import {useState} from 'react';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useConfirmGstin} from '../clients/useConfirmGstin';
import {useRecordId} from '../data/useRecordId';
import {useForm} from '../forms/useForm';
import {useOrganisationActions} from './useOrganisationActions';
import {useSaveFirstLogo} from './useSaveFirstLogo';

const INITIAL_VALUES = {
  adminName: '',
  name: '',
  gstin: '',
  stateCode: null,
  address: '',
  email: '',
  phone: '',
  fyStartMonth: 4,
  invoicePrefix: 'INV',
  quotePrefix: 'QT',
  termsDays: '30',
  upiId: '',
  isUpiMerchant: false,
  bankName: '',
  bankAccountName: '',
  bankAccountNumber: '',
  bankIfsc: '',
  defaultTerms: '',
  signatoryName: '',
};

export function useSetupForm() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {createOrganisation, finishSetup} = useOrganisationActions();
  const confirmGstin = useConfirmGstin();
  const saveLogo = useSaveFirstLogo();
  const id = useRecordId();
  const [logoFile, setLogoFile] = useState(null);

  async function saveOrganisation(fields) {
    try {
      await createOrganisation({...fields, id});
      // Media belongs to an organisation, so the logo cannot go first.
      if (logoFile) {
        await saveLogo(logoFile);
      }
    } catch (error) {
      // An earlier submit can have created it and then lost the connection.
      if (!['duplicate_record', 'organisation_exists'].includes(error.code)) {
        throw error;
      }
      await dialogs.alert({
        title: t('organisation.setup.alreadySaved'),
        message: t('organisation.setup.alreadySavedDetail'),
      });
    }
  }

  const form = useForm({
    schema: organisationSetupSchema,
    initialValues: INITIAL_VALUES,
    async onSubmit(fields) {
      if (await confirmGstin(fields.gstin)) {
        await saveOrganisation(fields);
        await finishSetup();
      }
    },
  });

  return {form, logoFile, setLogoFile};
}
