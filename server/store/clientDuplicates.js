// toClientKey of domain/clients.js.
const toKeySql = expression =>
  String.raw`regexp_replace(lower(normalize(${expression})), '[\s\u00A0.,''’]', '', 'g')`;

export const createClientDuplicateStore = db => ({
  /** Active clients come first. */
  list: (orgId, {name, gstin, limit}) =>
    db.queryRows(
      `SELECT id, name, gstin, archived FROM clients
       WHERE org_id = $1 AND (gstin = $3 OR ${toKeySql('name')} = ${toKeySql('$2')})
       ORDER BY archived, id LIMIT $4`,
      [orgId, name, gstin, limit],
    ),
});
