import {
  clientStatement,
  downloadStatementPdf,
} from '~redux/queries/statementQueries';
import {useQuery} from '../data/useQuery';
import {useShareDownload} from '../useShareDownload';

export function useStatement(clientId, {from, to}) {
  const {data, request} = useQuery(clientStatement, {clientId, from, to});
  return {statement: data, request};
}

/** Returns `shareStatement(statement)`. */
export const useShareStatement = () => useShareDownload(downloadStatementPdf);
