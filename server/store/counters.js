export const createCounterStore = db => ({
  list: orgId =>
    db.queryRows('SELECT * FROM document_counters WHERE org_id = $1', [orgId]),

  /** The row stays locked until commit, and a rollback returns the number. */
  async takeSequence({orgId, type, financialYear}) {
    const {sequence} = await db.queryRow(
      `INSERT INTO document_counters AS c (org_id, type, financial_year, next_sequence, has_started)
       VALUES ($1, $2, $3, 2, true)
       ON CONFLICT (org_id, type, financial_year)
         DO UPDATE SET next_sequence = c.next_sequence + 1, has_started = true
       RETURNING next_sequence - 1 AS sequence`,
      [orgId, type, financialYear],
    );
    return sequence;
  },

  /** Creates the counter if it is missing, because only a row can be locked. */
  lock: ({orgId, type, financialYear}) =>
    db.queryRow(
      `INSERT INTO document_counters AS c (org_id, type, financial_year, next_sequence, has_started)
       VALUES ($1, $2, $3, 1, false)
       ON CONFLICT (org_id, type, financial_year) DO UPDATE SET has_started = c.has_started
       RETURNING *`,
      [orgId, type, financialYear],
    ),

  /** Without `chosenSequence`, the stored one is kept. */
  saveNextSequence: ({
    orgId,
    type,
    financialYear,
    nextSequence,
    chosenSequence,
  }) =>
    db.execute(
      `INSERT INTO document_counters AS c
         (org_id, type, financial_year, next_sequence, has_started, chosen_sequence)
       VALUES ($1, $2, $3, $4, false, $5)
       ON CONFLICT (org_id, type, financial_year)
         DO UPDATE SET next_sequence = $4, chosen_sequence = coalesce($5, c.chosen_sequence)`,
      [orgId, type, financialYear, nextSequence, chosenSequence],
    ),
});
