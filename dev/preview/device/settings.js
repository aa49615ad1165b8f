import {setSwitch} from '../switches.js';

/** Acts as a user who opens the system settings and grants photo access. */
export async function openSettings() {
  setSwitch('denyPhotos', false);
}
