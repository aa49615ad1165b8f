import {formatMonth} from '@kaambahi/domain/dateFormats';
import {getReturnPeriod} from '@kaambahi/domain/gst/periods';
import {isAdmin} from '@kaambahi/domain/roles';
import _ from 'lodash';
import BookText from 'lucide-react-native/icons/book-text';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Lock from 'lucide-react-native/icons/lock';
import {Fragment, useState} from 'react';
import {Button, Footnote, Page, RequestState, SelectControl} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useMonthChecklist} from '~hooks/monthEnd/useAccounting';
import {useCurrentMember} from '~hooks/useSession';
import {useToday} from '~hooks/useToday';
import {FilingHistory} from '~screens/gstReturns/components/FilingHistory';
import {ChecksSection} from './components/ChecksSection';
import {MonthNotice} from './components/MonthNotice';
import {PackSection} from './components/PackSection';
import {ReturnSection} from './components/ReturnSection';
import {useClosingSteps} from './useClosingSteps';

const LISTED_MONTH_COUNT = 37;

export const MonthEndScreen = ({navigation}) => {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const member = useCurrentMember();
  const today = useToday();
  const months = _.times(
    LISTED_MONTH_COUNT,
    index => getReturnPeriod('month', today, -index).months[0],
  );
  const [month, setMonth] = useState(months[1]);
  const {checklist, request} = useMonthChecklist(month);
  const {confirmClosing, confirmReopening} = useClosingSteps();
  const title = t('monthEnd.title');
  const tallyAction = {
    icon: BookText,
    label: t('monthEnd.tally.title'),
    onPress: () => navigation.navigate('TallyLedgers'),
  };
  const menuAction = {
    icon: EllipsisVertical,
    label: t('common.moreActions'),
    onPress: () => dialogs.chooseAction({title, actions: [tallyAction]}),
  };

  return (
    <Page
      title={title}
      subtitle={t('monthEnd.subtitle')}
      actions={[menuAction]}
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
          {!isAdmin(member) && (
            <Footnote>{t('monthEnd.checks.managerScope')}</Footnote>
          )}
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
