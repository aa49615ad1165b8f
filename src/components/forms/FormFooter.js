import {FormError} from './FormError';
import {SubmitButton} from './SubmitButton';

/** The form's error, above `children` or else one submit button. */
export const FormFooter = ({submitLabel, children}) => (
  <>
    <FormError />
    {children ?? <SubmitButton label={submitLabel} />}
  </>
);
