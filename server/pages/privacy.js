// Keep this text true of the code, and in step with ios/Kaambahi/PrivacyInfo.xcprivacy.
import {WITHDRAWAL_DAYS} from '@kaambahi/domain/members/erasure';
import parseAddresses from 'nodemailer/lib/addressparser';
import {KNOWN_DEVICE_DAYS} from '../operations/accounts/allowances.js';
import {MAX_IDLE_DAYS} from '../operations/accounts/sessions.js';
import {html} from './html.js';
import {renderLayout} from './layout.js';

const STORED_DATA = html`<section class="card prose">
  <h2>What the server stores</h2>
  <ul>
    <li>
      <strong>Your account.</strong> Your name, e-mail address and role, and a
      hash of your password. With company sign-on, your identifier at the
      sign-on provider.
    </li>
    <li>
      <strong>Your devices.</strong> The kind of each phone that you sign in on,
      when you signed in and when you last used it. The app also makes a random
      code, by which the server tells your sign-in attempts from a stranger's.
    </li>
    <li>
      <strong>Your work.</strong> Tasks, comments, hours, notes, timesheets,
      expenses and notifications, and any hourly cost or rate that the company
      sets for you. A history records who issued, approved or changed a record,
      and when.
    </li>
    <li>
      <strong>Clients and billing.</strong> Clients’ contact details and tax
      numbers, proposals, invoices, payments, the company’s bank details,
      deposits from imported bank statements, and what a client submits through
      a link.
    </li>
    <li>
      <strong>Mail and files.</strong> E-mails sent from the app, and the
      pictures and PDFs that you upload, with their names. A picture is stored
      without its location and camera details.
    </li>
  </ul>
  <p>
    Kaambahi uses these to sign you in, organise work, bill clients and prepare
    the company’s reports and tax returns. It does not record IP addresses, but
    the web server in front of it may log them, with each request’s URL.
  </p>
</section>`;

const RECIPIENTS = html`<section class="card prose">
  <h2>Who sees it</h2>
  <ul>
    <li>
      <strong>Colleagues</strong> see your name, e-mail address and role, and
      your tasks, comments and attachments on the projects that you share.
    </li>
    <li>
      <strong>Managers</strong> also see every project, billing, reports on your
      work, and your time entries on their own projects.
    </li>
    <li>
      <strong>Admins</strong> see and can export the company’s records, hourly
      costs included.
    </li>
    <li>
      <strong>Clients</strong> see the documents sent to them, which can name
      you beside your hours, and your e-mail address on mail that you send.
      Anyone who holds a client’s link can open its page.
    </li>
    <li>
      <strong>The company’s accountant</strong> sees the invoices, receipts and
      client balances of each month that the company sends them.
    </li>
    <li>
      <strong>The company’s providers</strong> host the server, deliver its mail
      and, if the company uses it, run company sign-on. Kaambahi sends data to
      no other service, unless you share it to another app yourself.
    </li>
  </ul>
</section>`;

const PHONE_DATA = html`<section class="card prose">
  <h2>On your phone</h2>
  <p>
    The app talks to the server over HTTPS, and keeps your sign-in in the
    phone’s secure storage. To work offline, it keeps a copy of the records that
    you may see, the files that you open and your unsent edits, in its private
    storage. They stay out of phone backups, and are removed when you sign out.
  </p>
  <p>
    It reads only the photos and files that you pick, and uses the camera only
    when you take a photo to attach. It does not ask for your location, contacts
    or microphone.
  </p>
</section>`;

const RETENTION = html`<section class="card prose">
  <h2>How long it is kept</h2>
  <p>
    A device is forgotten when it is signed out, or after ${MAX_IDLE_DAYS} days
    without use. Its random code is forgotten after ${KNOWN_DEVICE_DAYS} days
    without use. Your account stays until its deletion is requested, even after
    it is deactivated. Work and billing records stay for as long as the company
    keeps them. A file is deleted with the record that it is attached to.
  </p>
</section>`;

const renderIntroduction = ({
  publicUrl,
  privacyCompany = 'The company that invited you',
}) =>
  html`<section class="card prose">
    <p>
      Kaambahi is an app for one company’s projects, timesheets and invoices.
      ${privacyCompany} runs its own server, at
      <strong>${new URL(publicUrl).hostname}</strong>, and is responsible for
      the data on it.
    </p>
    <p>
      The app has no advertising, analytics or tracking, and the makers of
      Kaambahi receive nothing from it.
    </p>
    <a class="button" href="#deletion">How to delete your data</a>
  </section>`;

const DELETION = html`<section id="deletion" class="card prose">
  <h2>Deleting your data</h2>
  <p>
    In the app, open <strong>Settings</strong>, then
    <strong>Request my data deletion</strong>. Without the app, write to the
    address below, and an admin can make the request for you. A company’s only
    admin must first appoint another.
  </p>
  <p>
    Your account closes at once. An admin can withdraw the request for
    ${WITHDRAWAL_DAYS} days, and the server carries it out within a day after
    that.
  </p>
  <ul>
    <li>
      <strong>Deleted.</strong> Your name, e-mail address, sign-in details,
      devices, hourly costs, default billing rate, time-entry notes,
      notifications and the stored mail to you.
    </li>
    <li>
      <strong>Kept.</strong> Your hours and their billing rates, expenses,
      tasks, comments, attachments and history, under “Former member”. Each
      project’s total cost. Issued invoices and mail to clients, as tax and
      business records. Your name stays wherever it is part of their text. To
      remove a comment and its attachments, delete it before you make the
      request.
    </li>
    <li>
      <strong>Out of the server’s reach.</strong> Mail that was already
      delivered, and the company’s earlier backups and exports.
    </li>
  </ul>
</section>`;

function renderContact({privacyEmail, mailFrom}) {
  const address = privacyEmail ?? parseAddresses(mailFrom)[0].address;
  return html`<section class="card prose">
    <h2>Contact</h2>
    <p>
      Staff and clients can write to <strong>${address}</strong> to see, correct
      or delete their data, or with a question or complaint.
    </p>
    <a class="button main" href="mailto:${address}">Write an e-mail</a>
  </section>`;
}

/** Reads no record, so that a visitor learns nothing about the server's organisations. */
export const showPrivacyPage = context => ({
  markup: renderLayout(context, {
    title: 'Kaambahi privacy policy',
    header: html`<div>
      <h1>Privacy policy</h1>
      <p>Kaambahi for Android and iOS</p>
    </div>`,
    content: [
      renderIntroduction(context.settings),
      STORED_DATA,
      RECIPIENTS,
      PHONE_DATA,
      RETENTION,
      DELETION,
      renderContact(context.settings),
    ],
    footer:
      'This page describes the version of Kaambahi that this server runs.',
  }),
});
