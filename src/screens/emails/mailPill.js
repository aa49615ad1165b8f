import {isDelayed} from '@kaambahi/domain/emails';

const STATUS_TONES = {
  waiting: 'info',
  held: 'warning',
  delayed: 'warning',
  sent: 'success',
  failed: 'danger',
  withdrawn: 'neutral',
};

export function buildMailPill(t, mail) {
  const status = isDelayed(mail) ? 'delayed' : mail.status;
  return {label: t(`emails.statuses.${status}`), tone: STATUS_TONES[status]};
}
