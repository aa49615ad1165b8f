import {calculateCheckCharacter} from '@kaambahi/domain/gst/gstin';

export const completeGstin = prefix =>
  `${prefix}${calculateCheckCharacter(prefix)}`;
