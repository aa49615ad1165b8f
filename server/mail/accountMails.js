import {composeMail} from './layout.js';

const ROLE_DESCRIPTIONS = {
  admin: 'an admin',
  manager: 'a manager',
  member: 'a member',
};

export const composeCodeMail = ({code, lifetimeMinutes}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: 'Your Kaambahi code',
    blocks: [
      'Enter this code in the Kaambahi app:',
      {highlight: code},
      `It works once, for ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this mail.`,
    ],
  });

// It holds no code, because most invitations are read long after a code expires.
export const composeInvitationMail = ({member, organisation}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: `Join ${organisation.name} on Kaambahi`,
    blocks: [
      `Hello ${member.name},`,
      `You have been added to ${organisation.name} on Kaambahi as ${ROLE_DESCRIPTIONS[member.role]}.`,
      `Open the Kaambahi app, tap "Set a password" and enter ${member.email}. We will mail you a code to finish.`,
    ],
  });

export const composeTestMail = ({organisation}) =>
  composeMail({
    heading: 'Kaambahi',
    subject: 'Test e-mail from Kaambahi',
    blocks: [
      `E-mail from ${organisation.name} is working. Invoices, reminders, invitations and sign-in codes are sent the same way.`,
      'If this landed in your spam folder, ask whoever runs your server to check the SPF and DKIM records of the sender’s domain.',
    ],
  });
