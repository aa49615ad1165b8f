import _ from 'lodash';
import {useState} from 'react';
import {AppText, Button, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {NoteRow} from './NoteRow';

const ACTIONS = ['refused', 'updated', 'created', 'skipped', 'unchanged'];
const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

const ReportRow = ({action, entry}) => {
  const {t} = useTranslation();
  const {row, name, number, balance, changedFields, message} = entry;
  const rowLabel = t('imports.row', {row});
  if (message) {
    const tone = action === 'refused' ? 'danger' : undefined;
    return <NoteRow title={rowLabel} note={message} tone={tone} />;
  }
  const fields = _.map(changedFields, field => t(`imports.fields.${field}`));
  return (
    <ListRow
      title={name}
      amount={balance}
      subtitle={_.compact([
        rowLabel,
        number,
        changedFields && t('imports.changes', {fields: fields.join(', ')}),
      ]).join(' · ')}
    />
  );
};

const ActionSection = ({action, entries, totalCount}) => {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hasMore = visibleCount < entries.length;

  return (
    <>
      <Section isList title={t(`imports.actions.${action}`)}>
        {_.take(entries, visibleCount).map(entry => (
          <ReportRow key={entry.row} action={action} entry={entry} />
        ))}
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

export const ReportRows = ({report}) =>
  ACTIONS.filter(action => report[action] > 0).map(action => (
    <ActionSection
      key={action}
      action={action}
      entries={action === 'refused' ? report.problems : report.rows[action]}
      totalCount={report[action]}
    />
  ));
