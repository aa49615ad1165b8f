import _ from 'lodash';

const BATCH_SIZE = 5000;

export const createImportedNumberStore = db => ({
  /** Each of `numbers` is `{number, prefix?, financialYear?, sequence?}`. */
  async insertMany(orgId, importId, numbers) {
    for (const batch of _.chunk(numbers, BATCH_SIZE)) {
      await db.execute(
        `INSERT INTO imported_numbers (org_id, import_id, number, prefix, financial_year, sequence)
         SELECT $1, $2, n.* FROM json_to_recordset($3)
           AS n(number text, prefix text, "financialYear" text, sequence integer)`,
        [orgId, importId, JSON.stringify(batch)],
      );
    }
  },

  async countKnown(orgId, numbers) {
    const {count} = await db.queryRow(
      `SELECT count(*) FROM (
         SELECT number FROM imported_numbers WHERE org_id = $1 INTERSECT SELECT unnest($2::text[])
       ) known`,
      [orgId, numbers],
    );
    return count;
  },

  findInSeries: (orgId, {prefix, financialYear, sequence}) =>
    db.queryRow(
      `SELECT number FROM imported_numbers
       WHERE org_id = $1 AND prefix = $2 AND financial_year = $3 AND sequence = $4 LIMIT 1`,
      [orgId, prefix, financialYear, sequence],
    ),

  /** `isShared` is true if another import also remembers the number. */
  listByImport: (orgId, importId) =>
    db.queryRows(
      `SELECT number, financial_year, sequence, count(*) > 1 AS is_shared
       FROM imported_numbers WHERE org_id = $1
       GROUP BY number, financial_year, sequence HAVING bool_or(import_id = $2)`,
      [orgId, importId],
    ),

  removeByImport: (orgId, importId, keptNumbers) =>
    db.execute(
      'DELETE FROM imported_numbers WHERE org_id = $1 AND import_id = $2 AND number <> ALL($3)',
      [orgId, importId, keptNumbers],
    ),

  listByPrefix: (orgId, prefix) =>
    db.queryRows(
      `SELECT DISTINCT number, prefix, financial_year, sequence FROM imported_numbers
       WHERE org_id = $1 AND prefix = $2`,
      [orgId, prefix],
    ),
});
