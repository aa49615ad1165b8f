import {useState} from 'react';
import {EntrySheet} from './components/EntrySheet';
import {NewEntrySheet} from './components/NewEntrySheet';
import {SavedEntrySheet} from './components/SavedEntrySheet';

function getSheet({id, minutes, projectId}) {
  if (id && minutes) {
    return SavedEntrySheet;
  }
  return projectId ? EntrySheet : NewEntrySheet;
}

/** `openEntry` takes a saved entry, or the first values of a new one. The caller renders `entrySheet`. */
export function useEntrySheet() {
  const [entry, setEntry] = useState(null);
  const Sheet = entry && getSheet(entry);

  return {
    openEntry: setEntry,
    entrySheet: entry && <Sheet entry={entry} onClose={() => setEntry(null)} />,
  };
}
