export const createSignInCodeStore = db => ({
  replace: ({userId, allowance, codeHash, expiresAt}) =>
    db.execute(
      `INSERT INTO sign_in_codes (user_id, allowance, code_hash, expires_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id, allowance) DO UPDATE
       SET code_hash = $3, expires_at = $4, attempt_count = 0`,
      [userId, allowance, codeHash, expiresAt],
    ),

  countAttempt: (userId, allowance) =>
    db.queryRow(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE user_id = $1 AND allowance = $2 RETURNING *`,
      [userId, allowance],
    ),

  remove: (userId, allowance, codeHash) =>
    db.execute(
      'DELETE FROM sign_in_codes WHERE user_id = $1 AND allowance = $2 AND code_hash = $3',
      [userId, allowance, codeHash],
    ),
});
