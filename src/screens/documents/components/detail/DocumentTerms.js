import {AppText, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const DocumentTerms = ({document: {terms}}) => {
  const {t} = useTranslation();

  return terms ? (
    <Section title={t('documents.editor.terms')}>
      <AppText selectable>{terms}</AppText>
    </Section>
  ) : null;
};
