import {memo, useState} from 'react';
import {PickerButton} from './PickerButton';
import {PickerSheet} from './PickerSheet';

export const SelectControl = memo(
  ({
    value,
    onChange,
    options,
    list,
    request,
    toOption,
    onSearch,
    createAction,
    emptyMessage,
    selectedLabel,
    isClearable,
    ...buttonProps
  }) => {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options?.find(option => option.value === value);

    return (
      <>
        <PickerButton
          {...buttonProps}
          text={selectedOption?.label ?? selectedLabel}
          onPress={() => setIsOpen(true)}
          onClear={isClearable && (() => onChange(null, null))}
        />
        {isOpen && (
          <PickerSheet
            title={buttonProps.label}
            options={options}
            list={list}
            request={request}
            toOption={toOption}
            onSearch={onSearch}
            createAction={createAction}
            emptyMessage={emptyMessage}
            selectedValues={[value]}
            onSelect={onChange}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    );
  },
);
