import {addMinutes} from '../calendar.js';

export const PACK_LINK_DAYS = 7;

export const getPackFileName = month => `Accounts-${month}.zip`;

export const getLinkExpiry = now => addMinutes(now, PACK_LINK_DAYS * 24 * 60);

export const isLinkActive = ({revokedAt, expiresAt}, now) =>
  !revokedAt && now < expiresAt;
