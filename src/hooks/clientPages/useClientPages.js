import {isUnanswered} from '@kaambahi/domain/questions';
import _ from 'lodash';
import {useSelector} from 'react-redux';
import {clientPageActions} from '~redux/actions/clientPageActions';
import {accountLink} from '~redux/queries/clientPageQueries';
import {comments} from '~redux/slices/commentsSlice';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useShareLink} from '../useShareLink';

export const useClientPageActions = () => useActions(clientPageActions);

export function useAccountLink(clientId) {
  const {data, request} = useQuery(accountLink, clientId);
  return {url: data?.url, request};
}

/** Reads only the cache, whose working set has the recent comments, so that opening an invoice costs no request. */
export const useUnansweredQuestion = invoiceId =>
  useSelector(state =>
    _.find(
      comments.selectEntities(state),
      ({question}) =>
        question?.invoiceId === invoiceId && isUnanswered(question),
    ),
  );

export function useShareAccountLink(clientId) {
  const {getOrCreateAccountLink} = useClientPageActions();
  return useShareLink('clientPages.account.share', () =>
    getOrCreateAccountLink(clientId),
  );
}

export function useShareQuoteLink({id, number}) {
  const {getOrCreateQuoteLink} = useClientPageActions();
  return useShareLink('clientPages.quote', () => getOrCreateQuoteLink(id), {
    number,
  });
}
