import {LinkedText} from './LinkedText.js';
import {usePolledList} from './usePolledList.js';

const POLL_INTERVAL_MS = 2000;

const Message = ({message, isNewest}) => (
  <details className="row" open={isNewest}>
    <summary>
      <h3>{message.subject}</h3>
      <p>
        To {message.to} · {new Date(message.receivedAt).toLocaleTimeString()}
      </p>
      {message.cc?.length > 0 && <p>CC {message.cc.join(', ')}</p>}
    </summary>
    <LinkedText text={message.text ?? ''} />
    {message.html && (
      <details>
        <summary className="chip">Formatted version</summary>
        <iframe
          title={message.subject}
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={`<base target="_blank">${message.html}`}
        />
      </details>
    )}
    <div className="chips">
      {message.attachments.map(({filename, url}) => (
        <a
          key={url}
          className="chip"
          href={url}
          target="_blank"
          rel="noreferrer">
          {filename}
        </a>
      ))}
    </div>
  </details>
);

export const Mailbox = () => {
  const {items: messages, hasFailed} = usePolledList(
    '/dev/mailbox',
    POLL_INTERVAL_MS,
  );

  return (
    <section>
      <h2>Mailbox</h2>
      <p>
        {hasFailed
          ? 'The dev server is not answering.'
          : 'Mail from the server arrives here, sign-in codes included.'}
      </p>
      {messages.map((message, index) => (
        <Message key={message.id} message={message} isNewest={index === 0} />
      ))}
    </section>
  );
};
