import {matchClientName} from './clients.js';
import {matchAnyWord, toWordPatterns} from './searchWords.js';

// Each word of a search may be in a receipt's or allocation's `search_text`, or in its client's name.

const matchText = pattern => `search_text LIKE lower(${pattern})`;

/**
 * Returns the parameters $1 to $4 of a search: `orgId`, the patterns of `q`, the ids of the clients
 * whose names have every word, and those of the other clients whose names have the longest.
 * In a subquery, the ids would be compared one by one for every row.
 */
export async function loadSearchValues(db, orgId, q) {
  const patterns = toWordPatterns(q);
  const ids =
    patterns &&
    (await db.queryRow(
      `SELECT (array_agg(id) FILTER (WHERE name ILIKE ALL(($2::text[])[2:])))::text AS complete,
         (array_agg(id) FILTER (WHERE NOT name ILIKE ALL($2[2:])))::text AS partial
       FROM clients WHERE org_id = $1 AND ${matchClientName('$2[1]')}`,
      [orgId, patterns],
    ));
  return [orgId, patterns, ids?.complete, ids?.partial];
}

/** Returns SQL that indexes serve: the row has a word of `q`, and it or its client has the longest. */
export const matchSearchCandidate = q => `${matchAnyWord(q, '$2', matchText)}
  AND (cardinality($2) = 1 OR ${matchText('$2[1]')} OR client_id = ANY($4))`;
