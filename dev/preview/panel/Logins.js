import {useState} from 'react';
import {usePolledList} from './usePolledList.js';

const POLL_INTERVAL_MS = 30_000;

const CopyButton = ({text}) => {
  const [isCopied, setIsCopied] = useState(false);
  const copyText = async () => {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
  };

  return (
    <button
      className="chip"
      onClick={copyText}
      onBlur={() => setIsCopied(false)}>
      {text}
      {isCopied && <span className="tooltip">Copied</span>}
    </button>
  );
};

export const Logins = () => {
  const {items: logins, hasFailed} = usePolledList(
    '/dev/logins',
    POLL_INTERVAL_MS,
  );

  return (
    <section>
      <h2>Test logins</h2>
      <p>
        {hasFailed
          ? 'The dev server is not answering.'
          : 'Click an address or a password to copy it.'}
      </p>
      {logins.map(login => (
        <div className="row" key={login.email}>
          <h3>{login.name}</h3>
          <p>{login.description}</p>
          <div className="chips">
            <CopyButton text={login.email} />
            {login.password && <CopyButton text={login.password} />}
          </div>
        </div>
      ))}
    </section>
  );
};
