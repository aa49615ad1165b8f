export const createIdempotencyKeyStore = db => ({
  /** Returns false if the key exists. Waits for a concurrent claim to finish. */
  async claim({userId, key, requestHash, createdAt}) {
    const rowCount = await db.execute(
      `INSERT INTO idempotency_keys (user_id, key, request_hash, created_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
      [userId, key, requestHash, createdAt],
    );
    return rowCount === 1;
  },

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
