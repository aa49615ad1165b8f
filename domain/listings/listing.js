import _ from 'lodash';

/*
 * A listing says how a resource is filtered and ordered:
 * `{sortFields, sortOrder, matchesFilter(record, filter)}`.
 * The server pages by its sort fields, and the app applies it to its cache, so
 * that a list reads the same offline. `id` is always the last sort field.
 */

/** True when `record` equals `filter` in each of `fieldNames` that is set. */
export const matchesFields = (record, filter, fieldNames) =>
  fieldNames.every(
    name => filter[name] === undefined || filter[name] === record[name],
  );

export const matchesSearch = (texts, searchText) =>
  !searchText ||
  texts.some(text => text?.toLowerCase().includes(searchText.toLowerCase()));

/** True when `date` is within the inclusive bounds that are set. */
export const matchesRange = (date, from, to) =>
  (!from || date >= from) && (!to || date <= to);

const toSortValue = value =>
  typeof value === 'string' ? value.toLowerCase() : value;

const listSortValues = ({sortFields}, record) =>
  sortFields.map(field => toSortValue(record[field]));

function compareSortValues({sortOrder}, leftValues, rightValues) {
  for (let index = 0; index < leftValues.length; index += 1) {
    if (leftValues[index] !== rightValues[index]) {
      const ascending = leftValues[index] < rightValues[index] ? -1 : 1;
      return sortOrder === 'asc' ? ascending : -ascending;
    }
  }
  return 0;
}

export const compareRecords = (listing, left, right) =>
  compareSortValues(
    listing,
    listSortValues(listing, left),
    listSortValues(listing, right),
  );

/** Converts each record's sort values once, not at every comparison. */
export const filterAndSort = (listing, records, filter) =>
  _.filter(records, record => listing.matchesFilter(record, filter))
    .map(record => ({record, values: listSortValues(listing, record)}))
    .sort((left, right) =>
      compareSortValues(listing, left.values, right.values),
    )
    .map(({record}) => record);
