import {Card, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {LetterheadFields} from '~screens/organisation/components/LetterheadFields';
import {TermsDaysField} from '~screens/organisation/components/NumberingFields';
import {OrganisationFormPage} from './components/OrganisationFormPage';

export const TermsSettingsScreen = () => {
  const {t} = useTranslation();

  return (
    <OrganisationFormPage title={t('organisation.sections.letterhead')}>
      <Card>
        <TermsDaysField />
      </Card>
      <Section title={t('organisation.hints.letterhead')}>
        <LetterheadFields />
      </Section>
    </OrganisationFormPage>
  );
};
