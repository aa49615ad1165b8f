export const createIdempotencyKeyStore = db => ({
  /** An existing key fails the transaction with `idempotency_key_reused`, once its own transaction has committed. */
  insert: ({userId, key, requestHash, createdAt}) =>
    db.send(
      `INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
       VALUES ($1, $2, $3, $4)`,
      [userId, key, requestHash, createdAt],
    ),

  find: (userId, key) =>
    db.queryRow(
      'SELECT * FROM idempotency_keys WHERE user_id = $1 AND key = $2',
      [userId, key],
    ),

  saveResponse: (userId, key, response) =>
    db.send(
      'UPDATE idempotency_keys SET response = $3 WHERE user_id = $1 AND key = $2',
      [userId, key, JSON.stringify(response)],
    ),

  /** Keeps a response with `leftovers`: it is the only copy of a timer's unplaced minutes. */
  clearResponses: userId =>
    db.execute(
      `UPDATE idempotency_keys SET response = NULL
       WHERE user_id = $1 AND strpos(response::text, '"leftovers":[{') = 0`,
      [userId],
    ),

  removeCreatedBefore: instant =>
    db.execute('DELETE FROM idempotency_keys WHERE created_at < $1', [instant]),
});
