import {useCallback, useState} from 'react';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {EntrySheet} from './components/EntrySheet';
import {NewEntrySheet} from './components/NewEntrySheet';

/** `openEntry` takes a saved entry, or the first values of a new one. The caller renders `entrySheet`. */
export function useEntrySheet() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const [entry, setEntry] = useState(null);

  const openEntry = useCallback(
    values => {
      if (values.billed) {
        dialogs.alert({
          title: t('timeBilling.entryLocked.title'),
          message: t('timeBilling.entryLocked.message'),
        });
      } else {
        setEntry(values);
      }
    },
    [dialogs, t],
  );

  const Sheet = entry?.projectId ? EntrySheet : NewEntrySheet;
  return {
    openEntry,
    entrySheet: entry && <Sheet entry={entry} onClose={() => setEntry(null)} />,
  };
}
