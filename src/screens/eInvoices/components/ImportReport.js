import _ from 'lodash';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';

const MAX_CAUSE_COUNT = 10;
const MAX_NUMBER_COUNT = 3;

/** Says what an imported result file changed, and why any of its results was refused. */
export const ImportReport = ({report: {updated, unchanged, problems}}) => {
  const {t} = useTranslation();
  const causes = Object.entries(_.groupBy(problems, 'message'));
  const sentences = _.compact([
    updated > 0 && t('eInvoices.report.released', {count: updated}),
    unchanged > 0 && t('eInvoices.report.unchanged', {count: unchanged}),
    problems.length > 0 &&
      t('eInvoices.report.refused', {count: problems.length}),
    causes.length > MAX_CAUSE_COUNT &&
      t('eInvoices.report.firstCauses', {limit: MAX_CAUSE_COUNT}),
  ]);

  function formatNumbers(group) {
    const numbers = _.uniq(_.compact(_.map(group, 'number')));
    const listed = numbers.slice(0, MAX_NUMBER_COUNT).join(', ');
    return numbers.length > MAX_NUMBER_COUNT
      ? t('eInvoices.report.more', {
          listed,
          rest: numbers.length - MAX_NUMBER_COUNT,
        })
      : listed;
  }

  return (
    <>
      <Notice
        tone={updated > 0 ? 'success' : 'info'}
        title={
          updated > 0
            ? t('eInvoices.report.updated', {count: updated})
            : t('eInvoices.report.none')
        }
        message={sentences.join(' ')}
      />
      {causes.slice(0, MAX_CAUSE_COUNT).map(([message, group]) => (
        <Notice
          key={message}
          tone="danger"
          title={formatNumbers(group)}
          message={message}
        />
      ))}
    </>
  );
};
