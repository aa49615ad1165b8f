import Square from 'lucide-react-native/icons/square';
import {sizes} from '~theme';

/** Filled, because an outlined square looks like a checkbox. */
export const StopIcon = props => (
  <Square {...props} size={sizes.icon} fill={props.color} />
);
