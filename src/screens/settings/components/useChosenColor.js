import {colorField} from '@kaambahi/domain/schemas/letterheadFields';
import {useFormSelector} from '~context/FormContext';

/** Returns the form's brand colour, or null while it is blank or invalid. */
export const useChosenColor = () =>
  useFormSelector(
    form => colorField.safeParse(form.values.brandColor).data ?? null,
  );
