import {CIN_PATTERN, PAN_PATTERN} from '../organisation/registrations.js';
import {removeSeparators} from '../text.js';
import {shortTextField} from './fields.js';

const codeField = shortTextField.overwrite(removeSeparators).toUpperCase();

export const panField = codeField.regex(
  PAN_PATTERN,
  'Enter a PAN like AAKFT4821M.',
);

export const corporateIdField = codeField
  .overwrite(code => code.replace(/^([A-Z]{3})(\d{4})$/, '$1-$2'))
  .refine(
    code => CIN_PATTERN.test(code) || /^[A-Z]{3}-\d{4}$/.test(code),
    'Enter a CIN like U72900KA2019PTC123456, or an LLPIN like AAB-1234.',
  );

export const udyamNumberField = codeField
  .overwrite(code =>
    code.replace(/^(?:UDYAM)?([A-Z]{2})(\d{2})(\d{7})$/, 'UDYAM-$1-$2-$3'),
  )
  .regex(
    /^UDYAM-[A-Z]{2}-\d{2}-\d{7}$/,
    'Enter a number like UDYAM-KR-03-0012345.',
  );

/** Parses `0f766e` or `#F80` to six capital digits after `#`. */
export const colorField = codeField
  .overwrite(code =>
    code.replace(/^#?/, '#').replace(/^#(.)(.)(.)$/, '#$1$1$2$2$3$3'),
  )
  .regex(/^#[0-9A-F]{6}$/, 'Enter a colour code like #0F766E.');
