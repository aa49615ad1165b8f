import {getReturnPeriod} from '@kaambahi/domain/gst/periods';
import {Fragment, useState} from 'react';
import {Page, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useGstr1Summary} from '~hooks/gstReturns/useGstReturns';
import {useToday} from '~hooks/useToday';
import {useReturnSteps} from '~hooks/gstReturns/useReturnSteps';
import {DraftsNotice} from './DraftsNotice';
import {FilingHistory} from './FilingHistory';
import {FilingNotice} from './FilingNotice';
import {PeriodPicker} from './PeriodPicker';
import {ProblemSection} from './ProblemSection';
import {ReturnButtons} from './ReturnButtons';
import {ReturnFigures} from './ReturnFigures';

export const ReturnPage = ({gstin}) => {
  const {t} = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState(() =>
    getReturnPeriod('month', today, -1),
  );
  const {summary, request} = useGstr1Summary(period);
  const {exportReturn, fileReturn, unlockReturn} = useReturnSteps();

  return (
    <Page
      title={t('gstReturns.title')}
      subtitle={t('gstReturns.subtitle', {gstin})}
      // The period stays selectable while its return loads or has failed.
      request={summary ? request : {hasData: true, reload: request.reload}}
      footer={
        summary && (
          <ReturnButtons
            summary={summary}
            onExport={() => exportReturn(summary)}
            onFile={() => fileReturn(summary)}
          />
        )
      }>
      <PeriodPicker period={period} today={today} onChange={setPeriod} />
      {summary ? (
        <Fragment key={`${period.from} ${period.to}`}>
          {summary.filing.status === 'open' && <DraftsNotice period={period} />}
          <FilingNotice
            summary={summary}
            onUnlock={() => unlockReturn(summary)}
          />
          <ProblemSection
            title={t(
              summary.filing.status === 'filed'
                ? 'gstReturns.problems.filedTitle'
                : 'gstReturns.problems.title',
            )}
            problems={summary.problems}
          />
          <ReturnFigures summary={summary} />
          <FilingHistory entries={summary.filing.history} />
        </Fragment>
      ) : (
        <RequestState request={request} />
      )}
    </Page>
  );
};
