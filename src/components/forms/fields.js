import {memo} from 'react';
import {useFormField} from '~hooks/forms/useFormField';
import {AmountControl} from '../controls/AmountControl';
import {AttachmentsControl} from '../controls/AttachmentsControl';
import {ControlFrame} from '../controls/ControlFrame';
import {DateControl} from '../controls/DateControl';
import {MultiSelectControl} from '../controls/MultiSelectControl';
import {SegmentedControl} from '../controls/SegmentedControl';
import {SelectControl} from '../controls/SelectControl';
import {SwitchControl} from '../controls/SwitchControl';
import {TextControl} from '../controls/TextControl';

/** Returns a component that binds `Control` to the form value at `name`. */
function createField(Control) {
  return memo(function Field({name, onChange, ...controlProps}) {
    const binding = useFormField(name, onChange);

    return <Control {...controlProps} {...binding} />;
  });
}

export const TextField = createField(TextControl);
export const AmountField = createField(AmountControl);
export const AttachmentsField = createField(AttachmentsControl);
export const SelectField = createField(SelectControl);
export const MultiSelectField = createField(MultiSelectControl);
export const DateField = createField(DateControl);
export const SwitchField = createField(SwitchControl);
export const SegmentedField = createField(SegmentedControl);

/** Shows the error of a value that has no control of its own, such as an array. */
export const FieldError = ({name}) => {
  const {error, containerRef} = useFormField(name);

  return error ? (
    <ControlFrame error={error} containerRef={containerRef} />
  ) : null;
};
