import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Eye from 'lucide-react-native/icons/eye';

export const TASK_STATUS_STYLES = {
  todo: {icon: Circle, tone: 'neutral'},
  in_progress: {icon: CircleDot, tone: 'info'},
  review: {icon: Eye, tone: 'warning'},
  done: {icon: CircleCheck, tone: 'success'},
};
