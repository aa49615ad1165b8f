import {
  getMonthPeriod,
  getReturnPeriod,
  isIff,
} from '@kaambahi/domain/gst/periods';
import {Fragment, useState} from 'react';
import {Page, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useGstr1Summary} from '~hooks/gstReturns/useGstReturns';
import {useToday} from '~hooks/useToday';
import {useReturnSteps} from '~hooks/gstReturns/useReturnSteps';
import {DraftsNotice} from './DraftsNotice';
import {FilingHistory} from './FilingHistory';
import {FilingNotice} from './FilingNotice';
import {Gstr3bSections} from './Gstr3bSections';
import {PeriodPicker} from './PeriodPicker';
import {ProblemSection} from './ProblemSection';
import {ReturnButtons} from './ReturnButtons';
import {ReturnFigures} from './ReturnFigures';

export const ReturnPage = ({gstin, month}) => {
  const {t} = useTranslation();
  const today = useToday();
  const [chosenPeriod, setPeriod] = useState(() =>
    month ? getMonthPeriod(month) : getReturnPeriod('month', today, -1),
  );
  const {summary, request} = useGstr1Summary(chosenPeriod);
  // A quarterly filer's third month stands for its quarter.
  const period = summary?.period ?? chosenPeriod;
  const {exportReturn, fileReturn, unlockReturn} = useReturnSteps();

  return (
    <Page
      title={t(isIff(period) ? 'gstReturns.iff.title' : 'gstReturns.title')}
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
          <Gstr3bSections gstr3b={summary.gstr3b} period={period} />
          <FilingHistory entries={summary.filing.history} />
        </Fragment>
      ) : (
        <RequestState request={request} />
      )}
    </Page>
  );
};
