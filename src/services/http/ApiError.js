/**
 * A failed request. `code` is the server's refusal code, `offline` (nothing was
 * sent) or `unreachable` (no response from our server, so a write may have been applied).
 */
export class ApiError extends Error {
  constructor({code, status, detail, params, fields}) {
    super(detail ?? `Request failed with code=${code}`);
    Object.assign(this, {
      name: 'ApiError',
      code,
      status,
      detail,
      params,
      fields,
    });
  }
}

export const isConnectionError = error =>
  ['offline', 'unreachable', 'service_unavailable'].includes(error?.code);

/** Rethrows a connection error as one that reads "Connect to issue". */
export function throwAsLedgerError(error) {
  if (!isConnectionError(error)) {
    throw error;
  }
  throw new ApiError({
    code: error.code === 'offline' ? 'ledger_offline' : 'ledger_unconfirmed',
  });
}
