import {formatDate} from '@kaambahi/domain/dateFormats';
import _ from 'lodash';
import {useState} from 'react';
import {AppText, Button, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ReportRow} from './ReportRow';

const ACTIONS = ['refused', 'updated', 'created', 'skipped', 'unchanged'];
const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

const PagedSection = ({title, entries, totalCount, renderEntry}) => {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hasMore = visibleCount < entries.length;

  return (
    <>
      <Section isList title={title}>
        {_.take(entries, visibleCount).map(renderEntry)}
      </Section>
      {hasMore && (
        <Button
          variant="quiet"
          label={t('imports.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasMore && totalCount > entries.length && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('imports.unlisted', {count: totalCount - entries.length})}
        </AppText>
      )}
    </>
  );
};

export const CreditRows = ({report: {credits, creditCount}}) => {
  const {t} = useTranslation();

  return creditCount > 0 ? (
    <PagedSection
      title={t('imports.credits.title')}
      entries={credits}
      totalCount={creditCount}
      renderEntry={({row, kind, name, number, date, amount}) => (
        <ListRow
          key={row}
          title={name}
          amount={amount}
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
