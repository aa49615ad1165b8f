import {organisationSetupSchema} from '@kaambahi/domain/schemas/organisation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '~context/DialogContext';
import {useConfirmGstin} from './useConfirmGstin';
import {useErrorMessage} from './useErrorMessage';
import {useForm} from './useForm';
import {useOrganisationActions} from './useOrganisationActions';
import {usePickImage} from './usePickImage';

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
  bankName: '',
  bankAccountName: '',
  bankAccountNumber: '',
  bankIfsc: '',
  defaultTerms: '',
  signatoryName: '',
};

/** Returns a function that uploads the logo, and resolves once it is saved or the user has skipped it. */
function useSaveFirstLogo() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const pickImage = usePickImage();
  const {uploadLogo} = useOrganisationActions();

  async function chooseNextFile(failedFile, error) {
    const choice = await dialogs.chooseAction({
      title: t('organisation.logo.failed'),
      message: getErrorMessage(error),
      actions: [
        {label: t('common.retry'), value: 'retry'},
        {label: t('organisation.logo.chooseAnother'), value: 'replace'},
        {label: t('organisation.logo.skip'), value: 'skip'},
      ],
    });
    if (choice === 'replace') {
      return pickImage();
    }
    return choice === 'retry' ? failedFile : null;
  }

  return async function saveLogo(file) {
    try {
      await uploadLogo(file);
    } catch (error) {
      const nextFile = await chooseNextFile(file, error);
      if (nextFile) {
        await saveLogo(nextFile);
      }
    }
  };
}

export function useSetupForm() {
  const {createOrganisation, finishSetup} = useOrganisationActions();
  const confirmGstin = useConfirmGstin();
  const saveLogo = useSaveFirstLogo();
  const [logoFile, setLogoFile] = useState(null);

  async function saveOrganisation(fields) {
    try {
      await createOrganisation(fields);
      // Media belongs to an organisation, so the logo cannot go first.
      if (logoFile) {
        await saveLogo(logoFile);
      }
    } catch (error) {
      // An earlier submit can have created it and then lost the connection.
      if (error.code !== 'organisation_exists') {
        throw error;
      }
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
