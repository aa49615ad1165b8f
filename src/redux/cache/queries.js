import {createSlice, original} from '@reduxjs/toolkit';
import _ from 'lodash';
import {cacheCleared} from './actions';
import {takeWithinRowSize} from './persistence';
import {sendRead} from './requests';

const MAX_RESULT_COUNT = 60;

// Results are kept newest first.
const {reducer, actions} = createSlice({
  name: 'queries',
  initialState: {results: []},
  reducers: {
    resultReceived(state, {payload: result}) {
      state.results = _.unionBy([result], original(state).results, 'key').slice(
        0,
        MAX_RESULT_COUNT,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(cacheCleared, () => ({results: []})),
});

export const queryCache = {
  name: 'queries',
  reducer,
  trimForStorage: ({results}) => ({results: takeWithinRowSize(results)}),
};

/**
 * Defines a cached read whose result is not a record: counts, totals, a report.
 * `request(services, params)` is repeated when a `dependsOn` resource changes.
 */
export function createQuery({name, dependsOn, request}) {
  const getKey = params => `${name}:${JSON.stringify(params ?? null)}`;
  return {
    revisionNames: dependsOn,
    selectData: (state, params) =>
      _.find(state.queries.cache.results, {key: getKey(params)})?.data,
    fetchData: params => async dispatch => {
      const data = await dispatch(
        sendRead(services => request(services, params)),
      );
      dispatch(actions.resultReceived({key: getKey(params), data}));
      return data;
    },
  };
}
