import {Section, SelectControl} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Asks once what each unknown voucher type or status means. */
export const QuestionControls = ({steps: {report, options, showPreview}}) => {
  const {t} = useTranslation();
  const {questions = []} = report;
  const {meanings = {}} = options;
  if (questions.length === 0) {
    return null;
  }

  return (
    <Section title={t('imports.questions.title', {count: questions.length})}>
      {questions.map(({field, value, firstRow, rowCount, choices, answer}) => (
        <SelectControl
          key={`${field}:${value}`}
          label={t(`imports.questions.${field}`, {value})}
          hint={t('imports.questions.rows', {count: rowCount, row: firstRow})}
          options={choices.map(choice => ({
            value: choice,
            label: t(`imports.meanings.${choice}`),
          }))}
          value={answer}
          onChange={choice =>
            showPreview({
              meanings: {
                ...meanings,
                [field]: {...meanings[field], [value]: choice},
              },
            })
          }
        />
      ))}
    </Section>
  );
};
