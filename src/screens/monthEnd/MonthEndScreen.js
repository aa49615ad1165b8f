import {formatMonth} from '@kaambahi/domain/dateFormats';
import {getReturnPeriod} from '@kaambahi/domain/gst/periods';
import _ from 'lodash';
import Lock from 'lucide-react-native/icons/lock';
import {Fragment, useState} from 'react';
import {Button, Page, RequestState, SelectControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useMonthChecklist} from '~hooks/monthEnd/useAccounting';
import {useToday} from '~hooks/useToday';
import {FilingHistory} from '~screens/gstReturns/components/FilingHistory';
import {ChecksSection} from './components/ChecksSection';
import {MonthNotice} from './components/MonthNotice';
import {PackSection} from './components/PackSection';
import {ReturnSection} from './components/ReturnSection';
import {useClosingSteps} from './useClosingSteps';

const LISTED_MONTH_COUNT = 37;

export const MonthEndScreen = () => {
  const {t} = useTranslation();
  const today = useToday();
  const months = _.times(
    LISTED_MONTH_COUNT,
    index => getReturnPeriod('month', today, -index).months[0],
  );
  const [month, setMonth] = useState(months[1]);
  const {checklist, request} = useMonthChecklist(month);
  const {confirmClosing, confirmReopening} = useClosingSteps();

  return (
    <Page
      title={t('monthEnd.title')}
      subtitle={t('monthEnd.subtitle')}
      // The month stays selectable while its checklist loads or has failed.
      request={checklist ? request : {hasData: true, reload: request.reload}}
      footer={
        checklist?.status === 'open' && (
          <Button
            variant="main"
            icon={Lock}
            label={t('monthEnd.close.action')}
            onPress={() => confirmClosing(checklist)}
          />
        )
      }>
      <SelectControl
        label={t('monthEnd.month')}
        options={months.map(value => ({value, label: formatMonth(value)}))}
        value={month}
        onChange={value => setMonth(value)}
      />
      {checklist ? (
        <Fragment key={month}>
          <MonthNotice
            checklist={checklist}
            onReopen={() => confirmReopening(checklist)}
          />
          <ChecksSection checklist={checklist} />
          {checklist.gstr1 && <ReturnSection checklist={checklist} />}
          <PackSection month={month} />
          <FilingHistory entries={checklist.history} />
        </Fragment>
      ) : (
        <RequestState request={request} />
      )}
    </Page>
  );
};
