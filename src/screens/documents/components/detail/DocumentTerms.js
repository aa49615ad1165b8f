import {useTranslation} from 'react-i18next';
import {AppText, Section} from '~components';

export const DocumentTerms = ({document: {terms}}) => {
  const {t} = useTranslation();

  return terms ? (
    <Section title={t('documents.editor.terms')}>
      <AppText selectable>{terms}</AppText>
    </Section>
  ) : null;
};
