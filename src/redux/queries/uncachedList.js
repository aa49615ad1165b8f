import _ from 'lodash';
import {sendRead} from '../cache/requests';

/** Defines a paged list that the phone does not keep. `request(services, query)` resolves to `{items, next}`. */
export const createUncachedList = ({name, dependsOn, request}) => ({
  name,
  revisionNames: dependsOn,

  fetchPage: (filter, previous) => async dispatch => {
    const {items, next} = await dispatch(
      sendRead(services =>
        request(services, {...filter, after: previous?.next}),
      ),
    );
    return {next, records: _.unionBy(previous?.records, items, 'id')};
  },
});
