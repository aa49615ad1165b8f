import {PAYMENT_DETAIL_FIELDS} from '@kaambahi/domain/organisation/paymentDetails';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import PenLine from 'lucide-react-native/icons/pen-line';
import {
  CollapsibleFields,
  FormPage,
  Section,
  SectionTitle,
  TextField,
} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSetupForm} from '~hooks/organisation/useSetupForm';
import {useSignOut} from '~hooks/auth/useSignOut';
import {BankFields} from './components/BankFields';
import {CompanyFields} from './components/CompanyFields';
import {
  LETTERHEAD_FIELD_NAMES,
  LetterheadFields,
} from './components/LetterheadFields';
import {ImagePicker} from './components/ImagePicker';
import {NumberingFields} from './components/NumberingFields';

export const SetupScreen = () => {
  const {t} = useTranslation();
  const {form, logoFile, setLogoFile} = useSetupForm();
  const signOut = useSignOut();

  return (
    <FormPage
      form={form}
      title={t('organisation.setup.title')}
      subtitle={t('organisation.setup.subtitle')}
      actions={[
        {icon: LogOut, label: t('auth.signOut.action'), onPress: signOut},
      ]}
      submitLabel={t('organisation.setup.submit')}>
      <Section title={t('organisation.sections.company')}>
        <ImagePicker
          kind="logo"
          imageUri={logoFile?.uri}
          onChange={setLogoFile}
        />
        <CompanyFields />
        <TextField
          isOptional
          name="adminName"
          label={t('organisation.fields.adminName')}
          hint={t('organisation.hints.adminName')}
          preset="name"
          autoComplete="name"
        />
      </Section>
      <Section title={t('organisation.sections.numbering')}>
        <NumberingFields />
      </Section>
      <SectionTitle title={t('organisation.sections.optional')} />
      <CollapsibleFields
        icon={Landmark}
        title={t('organisation.sections.bank')}
        subtitle={t('organisation.hints.bank')}
        fieldNames={PAYMENT_DETAIL_FIELDS}>
        <BankFields />
      </CollapsibleFields>
      <CollapsibleFields
        icon={PenLine}
        title={t('organisation.sections.letterhead')}
        subtitle={t('organisation.hints.letterhead')}
        fieldNames={LETTERHEAD_FIELD_NAMES}>
        <LetterheadFields />
      </CollapsibleFields>
    </FormPage>
  );
};
