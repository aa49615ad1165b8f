import {useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {SelectControl} from '../controls/SelectControl';
import {DateRangeSheet} from './DateRangeSheet';
import {CUSTOM_RANGE, useRangeOptions} from './useRangeOptions';

/** Takes what `useDateRange` returns. */
export const DateRangeControl = ({
  yearStartMonth,
  preset,
  range,
  setPreset,
  setRange,
}) => {
  const {t} = useTranslation();
  const {options, formatRange} = useRangeOptions(yearStartMonth);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <SelectControl
        label={t('reports.range.label')}
        hint={formatRange(range)}
        options={options}
        value={preset ?? CUSTOM_RANGE}
        onChange={value =>
          value === CUSTOM_RANGE ? setIsSheetOpen(true) : setPreset(value)
        }
      />
      {isSheetOpen && (
        <DateRangeSheet
          range={range}
          onChange={setRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
