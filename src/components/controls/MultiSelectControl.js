import _ from 'lodash';
import {memo, useState} from 'react';
import {PickerButton} from './PickerButton';
import {PickerSheet} from './PickerSheet';

export const MultiSelectControl = memo(
  ({
    value: selectedValues = [],
    onChange,
    options,
    emptyMessage,
    ...buttonProps
  }) => {
    const [isOpen, setIsOpen] = useState(false);
    const text = options
      .filter(option => selectedValues.includes(option.value))
      .map(option => option.label)
      .join(', ');

    return (
      <>
        <PickerButton
          {...buttonProps}
          text={text}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <PickerSheet
            isMultiple
            title={buttonProps.label}
            options={options}
            emptyMessage={emptyMessage}
            selectedValues={selectedValues}
            onSelect={value => onChange(_.xor(selectedValues, [value]))}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    );
  },
);
