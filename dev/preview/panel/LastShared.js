import {useSyncExternalStore} from 'react';
import {LinkedText} from './LinkedText.js';

function subscribeToShares(listener) {
  window.addEventListener('shared', listener);
  return () => window.removeEventListener('shared', listener);
}

const SharedFile = ({file}) => (
  <div className="chips">
    {file.type === 'application/pdf' && (
      <a className="chip" href={file.uri} target="_blank" rel="noreferrer">
        View PDF
      </a>
    )}
    <a className="chip" href={file.uri} download={file.name}>
      Download {file.name}
    </a>
  </div>
);

export const LastShared = () => {
  const item = useSyncExternalStore(subscribeToShares, () => window.lastShared);

  return (
    <section aria-live="polite">
      <h2>Last shared</h2>
      <p>Whatever the app hands to the share sheet appears here.</p>
      {item && (
        <div className="row">
          <h3>{item.title}</h3>
          {item.uri ? (
            <SharedFile file={item} />
          ) : (
            <LinkedText text={item.message} />
          )}
        </div>
      )}
    </section>
  );
};
