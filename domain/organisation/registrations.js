export const PAN_PATTERN = /^[A-Z]{5}\d{4}[A-Z]$/;
export const CIN_PATTERN = /^[LU]\d{5}[A-Z]{2}\d{4}[A-Z]{3}\d{6}$/;

/** A taxpayer's GSTIN contains its PAN, so the typed one counts only without that. */
export function getPan({gstin, pan}) {
  const containedPan = gstin?.slice(2, 12);
  return PAN_PATTERN.test(containedPan) ? containedPan : pan;
}

/** Lists the `[label, number]` pairs that a document's `seller` has, besides its GSTIN. */
export const listRegistrations = ({pan, corporateId, udyamNumber}) =>
  [
    ['PAN', pan],
    [CIN_PATTERN.test(corporateId) ? 'CIN' : 'LLPIN', corporateId],
    ['MSME', udyamNumber],
  ].filter(([, number]) => number);
