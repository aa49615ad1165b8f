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

/** A quarterly filer's third month would lead back to its quarter, so they get the first. */
const switchPeriodKind = (period, kind, today) =>
  period.isQuarterly && kind === 'month'
    ? getReturnPeriod(kind, period.from)
    : getReturnPeriod(kind, today, -1);

export const PeriodPicker = ({period: selected, today, onChange}) => {
  const {t} = useTranslation();
  const {kind, from} = selected;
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
          value !== kind && onChange(switchPeriodKind(selected, value, today))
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
