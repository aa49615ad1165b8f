import {getMonthRange} from '@kaambahi/domain/calendar';
import {useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {useToday} from '~hooks/useToday';
import {PickerSheet} from '../controls/PickerSheet';
import {DateRangeSheet} from './DateRangeSheet';
import {CUSTOM_RANGE, useRangeOptions} from './useRangeOptions';

const PresetSheet = ({dateRange, onCustom, onClose}) => {
  const {t} = useTranslation();
  const {yearStartMonth, preset, range, setPreset} = dateRange;
  const {options} = useRangeOptions(yearStartMonth);

  return (
    <PickerSheet
      title={t('reports.range.label')}
      options={[{value: null, label: t('common.anyDate')}, ...options]}
      selectedValues={[range ? (preset ?? CUSTOM_RANGE) : null]}
      onSelect={value =>
        value === CUSTOM_RANGE ? onCustom() : setPreset(value)
      }
      onClose={onClose}
    />
  );
};

/** Picks a range, or none. `dateRange` is from `useDateRange`. Keep it mounted: custom dates are asked after `onClose`. */
export const DateFilterSheet = ({dateRange, isOpen, onClose}) => {
  const today = useToday();
  const {range, setRange} = dateRange;
  const [isCustomOpen, setIsCustomOpen] = useState(false);

  return (
    <>
      {isOpen && (
        <PresetSheet
          dateRange={dateRange}
          onCustom={() => setIsCustomOpen(true)}
          onClose={onClose}
        />
      )}
      {isCustomOpen && (
        <DateRangeSheet
          range={range ?? getMonthRange(today)}
          onChange={setRange}
          onClose={() => setIsCustomOpen(false)}
        />
      )}
    </>
  );
};
