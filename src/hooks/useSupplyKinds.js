import {isZeroRatedClient} from '@kaambahi/domain/clients';
import {isReverseCharge, listTaxOptions} from '@kaambahi/domain/gst/supply';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {clients} from '~redux/slices/clientsSlice';
import {documents} from '~redux/slices/documentsSlice';
import {useOrganisation} from './useSession';

// These read only the cache, so a firm that bills nobody in these ways sends no request for them.

const selectHasZeroRatedClient = createSelector(
  clients.selectEntities,
  entities => _.some(entities, isZeroRatedClient),
);

/** True once the firm has a client abroad or in an SEZ, or has entered any setting for them. */
export function useHasZeroRatedSupplies() {
  const {lutNumbers, bankSwift, foreignPaymentDetails} = useOrganisation();
  const hasClient = useSelector(selectHasZeroRatedClient);
  return (
    hasClient ||
    ![lutNumbers, bankSwift, foreignPaymentDetails].every(_.isEmpty)
  );
}

/** True if the firm has billed anyone under reverse charge, and could bill `client` so. */
export function useHasReverseCharge(client) {
  const organisation = useOrganisation();
  const hasDocument = useSelector(state =>
    _.some(documents.selectEntities(state), isReverseCharge),
  );
  return (
    hasDocument &&
    listTaxOptions({organisation, client}).includes('reverse_charge')
  );
}
