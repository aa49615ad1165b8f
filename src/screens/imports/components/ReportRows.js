import {formatDate} from '@kaambahi/domain/dateFormats';
import _ from 'lodash';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PagedSection} from './PagedSection';
import {ReportRow} from './ReportRow';

const ACTIONS = ['refused', 'updated', 'created', 'skipped', 'unchanged'];

export const CreditRows = ({report: {credits, creditCount}}) => {
  const {t} = useTranslation();

  return creditCount > 0 ? (
    <PagedSection
      title={t('imports.credits.title')}
      entries={credits}
      totalCount={creditCount}
      renderEntry={({row, kind, name, number, date, amount, currency}) => (
        <ListRow
          key={row}
          title={name}
          amount={amount}
          currency={currency}
          subtitle={_.compact([
            t(`imports.credits.${kind}`),
            number,
            date && formatDate(date),
          ]).join(' · ')}
        />
      )}
    />
  ) : null;
};

export const ReportRows = ({report}) => {
  const {t} = useTranslation();

  return ACTIONS.filter(action => report[action] > 0).map(action => (
    <PagedSection
      key={action}
      title={t(`imports.actions.${action}`)}
      entries={action === 'refused' ? report.problems : report.rows[action]}
      totalCount={report[action]}
      renderEntry={entry => (
        <ReportRow key={entry.row} action={action} entry={entry} />
      )}
    />
  ));
};
