import {
  findDocumentProblems,
  findSellerProblems,
} from '@kaambahi/domain/gst/problems';
import {useSelector} from 'react-redux';
import {clients} from '~redux/slices/clientsSlice';
import {useOrganisation} from '../useSession';

/** Returns a function that lists the problems of a draft invoice, using its cached client. */
export function useDraftProblems() {
  const {gstin: sellerGstin} = useOrganisation();
  const clientsById = useSelector(clients.selectEntities);

  return function findDraftProblems({clientId, lines}) {
    const buyerGstin = clientsById[clientId]?.gstin;
    return sellerGstin
      ? [
          ...findSellerProblems(sellerGstin),
          ...findDocumentProblems({sellerGstin, buyerGstin, lines}),
        ]
      : [];
  };
}
