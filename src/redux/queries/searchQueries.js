import {filterAndSort} from '@kaambahi/domain/listings/listing';
import {createSelector} from '@reduxjs/toolkit';
import _ from 'lodash';
import {RESOURCES} from '../resources';
import {createUncachedList} from './uncachedList';

export const getSearchedResource = ({resourceName}) =>
  _.find(RESOURCES, {name: resourceName});

export const searchResults = createUncachedList({
  name: 'searchResults',
  dependsOn: [
    'access',
    'clients',
    'documents',
    'payments',
    'projects',
    'tasks',
  ],
  request: (services, query) => services.search.list(query),
});

/** Builds a selector of `{kind, record}` for each cached record of `kinds` that matches `q`, in the server's order. */
export const createCachedResultSelector = (kinds, q) =>
  createSelector(
    kinds.map(kind => getSearchedResource(kind).selectEntities),
    (...entityMaps) =>
      kinds.flatMap((searchedKind, index) => {
        const {kind, filter} = searchedKind;
        const {listing} = getSearchedResource(searchedKind);
        const records = filterAndSort(listing, entityMaps[index], {
          ...filter,
          q,
        });
        return records.map(record => ({kind, record}));
      }),
  );
