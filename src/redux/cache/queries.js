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
  toStored: ({results}) => ({results: takeWithinRowSize(results)}),
};

/**
 * Defines a cached read whose result is not a record: counts, totals, a report.
 * `request(services, params)` is repeated when a `dependsOn` resource changes.
 */
export function createQuery({name, dependsOn, request}) {
  const getKey = params => `${name}:${JSON.stringify(params ?? null)}`;
  function selectData(state, params) {
    const key = getKey(params);
    return state.queries.cache.results.find(result => result.key === key)?.data;
  }

  return {
    revisionNames: dependsOn,
    selectData,
    fetchData: params => async (dispatch, getState) => {
      const fetched = await dispatch(
        sendRead(services => request(services, params)),
      );
      const cached = selectData(getState(), params);
      // An unchanged result keeps its identity, so that its screen does not render again.
      const data = _.isEqual(fetched, cached) ? cached : fetched;
      dispatch(actions.resultReceived({key: getKey(params), data}));
      return data;
    },
  };
}
