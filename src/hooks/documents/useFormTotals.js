import {calculateFormTotals} from '@kaambahi/domain/documents/formTotals';
import _ from 'lodash';
import {useMemo} from 'react';
import {useStableValue} from '../data/useStableValue';
import {useOrganisation} from '../useSession';

export function useFormTotals(values, client) {
  const organisation = useOrganisation();
  const {lines} = values;
  const choices = useStableValue(
    _.pick(values, [
      'discount',
      'discountUnit',
      'placeOfSupply',
      'taxOption',
      'exchangeRate',
    ]),
  );
  const stableClient = useStableValue(client);

  return useMemo(
    () => calculateFormTotals({...choices, lines}, organisation, stableClient),
    [choices, lines, organisation, stableClient],
  );
}
