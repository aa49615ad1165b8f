import {useState} from 'react';
import {EntrySheet} from './components/EntrySheet';

/** `openEntry` takes a saved entry, or the first values of a new one. The caller renders `entrySheet`. */
export function useEntrySheet() {
  const [entry, setEntry] = useState(null);

  return {
    openEntry: setEntry,
    entrySheet: entry && (
      <EntrySheet entry={entry} onClose={() => setEntry(null)} />
    ),
  };
}
