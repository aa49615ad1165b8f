export const createSignInCodeStore = db => ({
  replace: ({userId, codeHash, expiresAt}) =>
    db.execute(
      `INSERT INTO sign_in_codes (user_id, code_hash, expires_at) VALUES ($1, $2, $3)
       ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
      [userId, codeHash, expiresAt],
    ),

  countAttempt: userId =>
    db.queryRow(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE user_id = $1 RETURNING *`,
      [userId],
    ),

  remove: (userId, codeHash) =>
    db.execute(
      'DELETE FROM sign_in_codes WHERE user_id = $1 AND code_hash = $2',
      [userId, codeHash],
    ),
});
