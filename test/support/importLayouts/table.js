/** Returns `header`'s names, then a row for each record, whose keys are those names. */
export function buildTable(header, records) {
  const names = header.split(',');
  return [
    names,
    ...records.map(record => names.map(name => record[name] ?? '')),
  ];
}
