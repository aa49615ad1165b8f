import {AppText, Card} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {NoteRow} from '~screens/imports/components/NoteRow';

const TOPICS = ['download', 'banks', 'overlap', 'confirmation'];

export const StatementGuide = () => {
  const {t} = useTranslation();

  return (
    <>
      <Card isList>
        {TOPICS.map(topic => (
          <NoteRow
            key={topic}
            title={t(`bankLines.import.guide.${topic}.title`)}
            note={t(`bankLines.import.guide.${topic}.note`)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary">
        {t('imports.limits')}
      </AppText>
    </>
  );
};
