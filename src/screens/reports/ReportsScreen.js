import {listReportNames} from '@kaambahi/domain/reports';
import {hasFinanceRole} from '@kaambahi/domain/roles';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {TAX_YEAR_START_MONTH} from '@kaambahi/domain/ledger/taxQuarters';
import {Button, Page, RequestState} from '~components';
import {DateRangeControl} from '~components/dateRange/DateRangeControl';
import {useTranslation} from '~context/TranslationContext';
import {useReport, useShareReport} from '~hooks/reports/useReports';
import {useDateRange} from '~hooks/useDateRange';
import {useSession} from '~hooks/useSession';
import {useHasZeroRatedSupplies} from '~hooks/useSupplyKinds';
import {ExportsReport} from './components/ExportsReport';
import {ClientsReport} from './components/ClientsReport';
import {HoursReport} from './components/HoursReport';
import {MarginReport} from './components/MarginReport';
import {ReportTabs} from './components/ReportTabs';
import {RevenueReport} from './components/RevenueReport';
import {TasksReport} from './components/TasksReport';
import {TaxReport} from './components/TaxReport';
import {TdsReport} from './components/TdsReport';

const REPORT_VIEWS = {
  revenue: RevenueReport,
  clients: ClientsReport,
  margin: MarginReport,
  tax: TaxReport,
  tds: TdsReport,
  exports: ExportsReport,
  hours: HoursReport,
  tasks: TasksReport,
};

export const ReportsScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const {member, organisation} = useSession();
  const hasExports = useHasZeroRatedSupplies();
  const reportNames = listReportNames(member, {hasExports});
  const [reportName, setReportName] = useState(
    params?.report ?? reportNames[0],
  );
  const defaultPreset = hasFinanceRole(member) ? 'thisYear' : 'thisMonth';
  const dateRange = useDateRange(
    params?.preset ?? defaultPreset,
    reportName === 'tds' ? TAX_YEAR_START_MONTH : organisation.fyStartMonth,
  );
  const {report, request} = useReport(reportName, dateRange.range);
  const shareReport = useShareReport();
  const ReportView = REPORT_VIEWS[reportName];
  // The tabs and the period stay usable while a report loads or has failed.
  const pageRequest = report
    ? request
    : {hasData: true, reload: request.reload};

  return (
    <Page
      title={t('reports.title')}
      subtitle={
        hasFinanceRole(member) ? organisation.name : t('reports.ownWork')
      }
      request={pageRequest}
      footer={
        <Button
          variant="main"
          icon={Share2}
          label={t('reports.export')}
          onPress={() => shareReport(reportName, dateRange.range)}
        />
      }>
      <ReportTabs
        reportNames={reportNames}
        value={reportName}
        onChange={setReportName}
      />
      <DateRangeControl {...dateRange} />
      {report ? (
        <ReportView report={report} />
      ) : (
        <RequestState request={request} />
      )}
    </Page>
  );
};
