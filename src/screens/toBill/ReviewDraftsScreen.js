import _ from 'lodash';
import FilePen from 'lucide-react-native/icons/file-pen';
import {Button, ListPage, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {DraftRow, IssuedRow} from './components/ReviewRows';
import {SelectAllBar} from './components/SelectAllBar';
import {useBatch} from './useBatch';
import {formatTotal, useIssueDrafts} from './useIssueDrafts';
import {useProjectDrafts} from './useProjectDrafts';

const ResultNotice = ({issuedCount, refusedCount}) => {
  const {t} = useTranslation();
  const sentences = _.compact([
    issuedCount > 0 && t('toBill.review.issued', {count: issuedCount}),
    refusedCount > 0 && t('toBill.review.refused', {count: refusedCount}),
  ]);

  return (
    sentences.length > 0 && (
      <Notice
        tone={refusedCount > 0 ? 'warning' : 'success'}
        message={sentences.join(' ')}
      />
    )
  );
};

/** Params: `{draftIds?, refusals?}`. `draftIds` start selected, and `refusals` are `{id, name, route, message}` of the drafts that were not made. */
export const ReviewDraftsScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const {draftIds = [], refusals = []} = route.params ?? {};
  const {drafts, request} = useProjectDrafts();
  const isNew = ({id}) => draftIds.includes(id);
  const sortRows = rows =>
    _.sortBy(rows, [_.negate(isNew), 'clientName', 'id']);
  const batch = useBatch(sortRows(drafts), isNew);
  const {selectedItems, outcomes} = batch;
  const invoices = _.compact(_.map(outcomes, 'result.invoice'));
  const count = selectedItems.length;
  const issueDrafts = useIssueDrafts(batch);
  const getRefusalMessage = ({id}) => outcomes[id]?.message;

  const renderRow = row =>
    outcomes[row.id]?.result ? (
      <IssuedRow {...outcomes[row.id].result} />
    ) : (
      <DraftRow
        draft={row}
        refusalMessage={getRefusalMessage(row)}
        isSelected={batch.isSelected(row)}
        onToggle={() => batch.toggleItem(row)}
      />
    );

  const header = (
    <>
      <ResultNotice
        issuedCount={invoices.length}
        refusedCount={drafts.filter(getRefusalMessage).length}
      />
      {refusals.map(refusal => (
        <Notice
          key={refusal.id}
          tone="warning"
          title={t('toBill.review.skipped', {name: refusal.name})}
          message={refusal.message}
          action={{
            label: t('toBill.review.billAlone'),
            onPress: () => navigation.navigate(...refusal.route),
          }}
        />
      ))}
      {drafts.length > 0 && (
        <SelectAllBar
          hint={t('toBill.review.hint')}
          onPress={batch.selectAll}
        />
      )}
    </>
  );

  return (
    <ListPage
      isCompact
      title={t('toBill.review.title')}
      subtitle={count > 0 ? formatTotal(selectedItems) : undefined}
      header={header}
      list={{
        records: sortRows(_.unionBy(invoices, drafts, 'id')),
        request: {...request, hasData: request.hasData || invoices.length > 0},
        loadMore: _.noop,
      }}
      renderRow={renderRow}
      empty={{icon: FilePen, message: t('toBill.review.empty')}}
      footer={
        count === 0 && invoices.length > 0 ? (
          <Button label={t('common.done')} onPress={navigation.popToTop} />
        ) : (
          <Button
            variant="main"
            label={t('toBill.review.issue', {count})}
            isDisabled={count === 0}
            onPress={issueDrafts}
          />
        )
      }
    />
  );
};
