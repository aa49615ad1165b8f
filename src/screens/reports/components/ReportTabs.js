import _ from 'lodash';
import {FilterChips, Tabs} from '~components';
import {useTranslation} from '~context/TranslationContext';

// These share the first one's tab, so that the tabs fit a phone.
const REVENUE_REPORTS = ['revenue', 'clients', 'margin'];

export const ReportTabs = ({reportNames, value, onChange}) => {
  const {t} = useTranslation();
  const isRevenue = REVENUE_REPORTS.includes(value);
  const listOptions = (names, labelKey) =>
    names.map(name => ({value: name, label: t(`reports.${name}.${labelKey}`)}));

  return (
    <>
      <Tabs
        options={listOptions(
          _.difference(reportNames, _.tail(REVENUE_REPORTS)),
          'tab',
        )}
        value={isRevenue ? REVENUE_REPORTS[0] : value}
        onChange={onChange}
      />
      {isRevenue && (
        <FilterChips
          options={listOptions(
            _.intersection(reportNames, REVENUE_REPORTS),
            'chip',
          )}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
};
