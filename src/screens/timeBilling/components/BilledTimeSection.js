import {formatDuration} from '@kaambahi/domain/time/durations';
import {sumMinutes} from '@kaambahi/domain/time/entries';
import {listTimesheetLineIds} from '@kaambahi/domain/timeBilling/timeLines';
import _ from 'lodash';
import FileClock from 'lucide-react-native/icons/file-clock';
import {Card, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentTimesheet} from '~hooks/timeBilling/useTimeBilling';

const TimesheetCard = ({invoice, lineIds}) => {
  const {t} = useTranslation();
  const rows = useDocumentTimesheet(invoice.id, lineIds);

  return (
    <Card isList>
      <ListRow
        icon={FileClock}
        title={t('timeBilling.timesheet.attached')}
        subtitle={_.uniq(_.map(rows, 'memberName')).join(', ')}
        value={formatDuration(
          sumMinutes(_.filter(invoice.lines, 'inTimesheet')),
        )}
      />
    </Card>
  );
};

/** Summarises the invoice's timesheet page, if it has one. Loading it also lets the PDF render offline. */
export const BilledTimeSection = ({invoice}) => {
  const lineIds = listTimesheetLineIds(invoice);

  return (
    lineIds.length > 0 && <TimesheetCard invoice={invoice} lineIds={lineIds} />
  );
};
