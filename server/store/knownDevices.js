export const createKnownDeviceStore = db => ({
  findByEmail: (email, deviceId) =>
    db.queryRow(
      `SELECT d.* FROM known_devices d JOIN users u ON u.id = d.user_id
       WHERE u.email = $1 AND d.device_id = $2`,
      [email, deviceId],
    ),

  save: ({userId, deviceId, usedAt}) =>
    db.execute(
      `INSERT INTO known_devices (user_id, device_id, used_at) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, device_id) DO UPDATE SET used_at = $3`,
      [userId, deviceId, usedAt],
    ),

  /** Keeps the `keptCount` most recently used. */
  removeOldest: (userId, keptCount) =>
    db.execute(
      `DELETE FROM known_devices WHERE user_id = $1 AND device_id IN (
         SELECT device_id FROM known_devices WHERE user_id = $1 ORDER BY used_at DESC OFFSET $2)`,
      [userId, keptCount],
    ),

  removeIdleSince: instant =>
    db.execute('DELETE FROM known_devices WHERE used_at < $1', [instant]),
});
