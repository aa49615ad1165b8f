import {getIndiaDate} from '@kaambahi/domain/calendar';
import {formatDate} from '@kaambahi/domain/dateFormats';
import Calendar from 'lucide-react-native/icons/calendar';
import {memo, useState} from 'react';
import {useDevice} from '~context/DeviceContext';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {Button} from '../buttons/Button';
import {BottomSheet} from '../overlays/BottomSheet';
import {PickerButton} from './PickerButton';

function clampDate(date, {minimumDate, maximumDate}) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

const DateDialog = ({title, value, range, onSelect, onClose}) => {
  const {t} = useTranslation();
  const {isDark} = useTheme();
  const {DatePicker, isDatePickerInline} = useDevice();
  const [date, setDate] = useState(() =>
    clampDate(value || getIndiaDate(new Date()), range),
  );
  const pickerProps = {...range, value: date, isDark, onDismiss: onClose};

  if (!isDatePickerInline) {
    return <DatePicker {...pickerProps} onChange={onSelect} />;
  }
  // The inline calendar also reports changes of month and year, so Done commits.
  return (
    <BottomSheet
      title={title}
      subtitle={formatDate(date)}
      onClose={onClose}
      footer={
        <Button label={t('common.done')} onPress={() => onSelect(date)} />
      }>
      <DatePicker {...pickerProps} onChange={setDate} />
    </BottomSheet>
  );
};

export const DateControl = memo(
  ({
    value,
    onChange,
    minimumDate,
    maximumDate,
    isClearable,
    ...buttonProps
  }) => {
    const [isOpen, setIsOpen] = useState(false);

    function selectDate(date) {
      setIsOpen(false);
      onChange(date);
    }

    return (
      <>
        <PickerButton
          {...buttonProps}
          icon={Calendar}
          text={value && formatDate(value)}
          onPress={() => setIsOpen(true)}
          onClear={isClearable && (() => onChange(null))}
        />
        {isOpen && (
          <DateDialog
            title={buttonProps.label}
            value={value}
            range={{minimumDate, maximumDate}}
            onSelect={selectDate}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    );
  },
);
