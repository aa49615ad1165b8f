import {createRoot} from 'react-dom/client';
import {LastShared} from './LastShared.js';
import {Logins} from './Logins.js';
import {Mailbox} from './Mailbox.js';
import {Switches} from './Switches.js';

createRoot(document.getElementById('panel')).render(
  <>
    <div className="column">
      <Logins />
    </div>
    <div className="column">
      <Switches />
      <LastShared />
      <Mailbox />
    </div>
  </>,
);
