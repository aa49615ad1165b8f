import {formatState, STATE_CODES} from '@kaambahi/domain/gst/states';
import _ from 'lodash';
import {SelectField} from '~components';

const STATE_OPTIONS = _.sortBy(
  STATE_CODES.map(code => ({value: code, label: formatState(code)})),
  'label',
);

export const StateField = props => (
  <SelectField options={STATE_OPTIONS} {...props} />
);
