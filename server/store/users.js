export const createUserStore = db => ({
  find: id => db.queryRow('SELECT * FROM users WHERE id = $1', [id]),

  findByEmail: email =>
    db.queryRow('SELECT * FROM users WHERE email = $1', [email]),

  // The no-op update makes RETURNING yield the existing row.
  findOrInsert: ({id, email}) =>
    db.queryRow(
      `INSERT INTO users (id, email) VALUES ($1, $2)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email
       RETURNING *`,
      [id, email],
    ),

  savePasswordHash: (id, passwordHash) =>
    db.execute('UPDATE users SET password_hash = $2 WHERE id = $1', [
      id,
      passwordHash,
    ]),
});
