import {
  formatPeriod,
  getReturnPeriod,
  PERIOD_KINDS,
} from '@kaambahi/domain/gst/periods';
import _ from 'lodash';
import {SelectControl, Tabs} from '~components';
import {useTranslation} from '~context/TranslationContext';

// The portal accepts a return for three years.
const LISTED_PERIOD_COUNTS = {month: 37, quarter: 13};

export const PeriodPicker = ({period: {kind, from}, today, onChange}) => {
  const {t} = useTranslation();
  const periods = _.times(LISTED_PERIOD_COUNTS[kind], index =>
    getReturnPeriod(kind, today, -index),
  );

  return (
    <>
      <Tabs
        options={PERIOD_KINDS.map(value => ({
          value,
          label: t(`gstReturns.period.${value}`),
        }))}
        value={kind}
        onChange={value =>
          value !== kind && onChange(getReturnPeriod(value, today, -1))
        }
      />
      <SelectControl
        label={t('gstReturns.period.label')}
        options={periods.map(period => ({
          value: period.from,
          label: formatPeriod(period),
        }))}
        value={from}
        onChange={date => onChange(getReturnPeriod(kind, date))}
      />
    </>
  );
};
