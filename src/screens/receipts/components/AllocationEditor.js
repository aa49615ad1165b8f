import _ from 'lodash';
import {useMemo, useState} from 'react';
import {isPositive} from '@kaambahi/domain/money';
import {EmptyState, FieldError, Section, TextButton} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useAllocations} from '~hooks/receipts/useAllocations';
import {AllocationRow} from './AllocationRow';
import {AllocationSheet} from './AllocationSheet';
import {AllocationTotals} from './AllocationTotals';
import {OpenInvoicePicker} from './OpenInvoicePicker';

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 25;

/** A long list also shows its last row, where a part payment falls, and its first error. */
function listShownIndexes(allocationCount, rowCount, errors) {
  const errorPath = Object.keys(errors).find(path =>
    path.startsWith('allocations.'),
  );
  const errorIndex = Number(errorPath?.split('.')[1]);
  return _.range(allocationCount).filter(
    index =>
      index < rowCount || index === allocationCount - 1 || index === errorIndex,
  );
}

/**
 * Edits the enclosing form's `allocations` of its `amount` to `invoices`.
 * `onAdjust(allocations)` follows each change by hand, and `onSpread` each spread.
 */
export const AllocationEditor = ({invoices, tdsRate, onAdjust, onSpread}) => {
  const {t} = useTranslation();
  const editor = useAllocations({invoices, tdsRate, onAdjust, onSpread});
  const errors = useFormSelector(form => form.errors);
  const invoicesById = useMemo(() => _.keyBy(invoices, 'id'), [invoices]);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const [isPicking, setIsPicking] = useState(false);
  const [editedId, setEditedId] = useState(null);
  const {allocations} = editor;
  const shownIndexes = listShownIndexes(allocations.length, rowCount, errors);
  const hiddenCount = allocations.length - shownIndexes.length;
  const editedAllocation = _.find(allocations, {invoiceId: editedId});

  const renderRow = index => (
    <AllocationRow
      key={allocations[index].invoiceId}
      name={`allocations.${index}`}
      allocation={allocations[index]}
      invoice={invoicesById[allocations[index].invoiceId]}
      onEdit={setEditedId}
      onRemove={editor.removeAllocation}
    />
  );

  return (
    <>
      <Section
        isList
        title={t('receipts.invoices')}
        action={{
          label: t('receipts.choose'),
          onPress: () => setIsPicking(true),
        }}>
        {allocations.length === 0 && (
          <EmptyState
            isCompact
            message={t('receipts.empty', {
              count: invoices.length,
              context:
                invoices.length > 0 && isPositive(editor.amount)
                  ? 'unused'
                  : undefined,
            })}
          />
        )}
        {shownIndexes.slice(0, -1).map(renderRow)}
        {hiddenCount > 0 && (
          <TextButton
            label={t('receipts.showMore', {count: hiddenCount})}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
        {shownIndexes.slice(-1).map(renderRow)}
        {allocations.length > 0 && (
          <TextButton
            label={t('receipts.keepOnAccount')}
            onPress={editor.clearAllocations}
          />
        )}
      </Section>
      <FieldError name="allocations" />
      <AllocationTotals editor={editor} />
      {isPicking && (
        <OpenInvoicePicker
          invoices={invoices}
          selectedIds={_.map(allocations, 'invoiceId')}
          onToggle={editor.toggleInvoice}
          onClose={() => setIsPicking(false)}
        />
      )}
      {editedAllocation && invoicesById[editedId] && (
        <AllocationSheet
          invoice={invoicesById[editedId]}
          tdsRate={tdsRate}
          allocation={editedAllocation}
          onSave={changes => editor.updateAllocation(editedId, changes)}
          onRemove={() => editor.removeAllocation(editedId)}
          onClose={() => setEditedId(null)}
        />
      )}
    </>
  );
};
