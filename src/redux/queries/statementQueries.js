import {getStatementFileName} from '@kaambahi/domain/print/fileName';
import {createQuery} from '../cache/queries';

export const clientStatement = createQuery({
  name: 'statement',
  dependsOn: ['documents', 'payments', 'clients'],
  request: (services, {clientId, ...range}) =>
    services.statements.get(clientId, range),
});

export const downloadStatementPdf =
  ({clientId, clientName, from, to}) =>
  async (dispatch, getState, services) => ({
    name: getStatementFileName({buyer: {name: clientName}, from, to}),
    type: 'application/pdf',
    bytes: await services.statements.getPdfBytes(clientId, {from, to}),
  });
