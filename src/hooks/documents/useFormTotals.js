import {calculateFormTotals} from '@kaambahi/domain/documents/formTotals';
import {useMemo} from 'react';
import {useOrganisation} from '../useSession';

export function useFormTotals({lines, discount, discountUnit, placeOfSupply}) {
  const organisation = useOrganisation();

  return useMemo(
    () =>
      calculateFormTotals(
        {lines, discount, discountUnit, placeOfSupply},
        organisation,
      ),
    [lines, discount, discountUnit, placeOfSupply, organisation],
  );
}
