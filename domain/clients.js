/** Makes `ACME Pvt. Ltd.` equal to `Acme Pvt Ltd`. server/store/clientDuplicates.js has it in SQL. */
export const toClientKey = name =>
  name
    .normalize()
    .toLowerCase()
    .replace(/[\s.,'’]/g, '');
