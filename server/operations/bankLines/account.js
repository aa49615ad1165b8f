const MAX_TITLE_LENGTH = 500;
const ACCOUNT_NUMBER =
  /\b(?:account|a\/c) ?(?:no|number)\b\W{0,40}_?[\dX*]{4,20}(\d{4})\b/i;

/** Returns the last four digits of the account number in a statement's `titleRows`, or null. */
export function findAccountSuffix(titleRows) {
  const suffixes = titleRows.map(
    cells =>
      ACCOUNT_NUMBER.exec(cells.join(' ').slice(0, MAX_TITLE_LENGTH))?.[1],
  );
  return suffixes.find(Boolean) ?? null;
}
