import {isAdmin} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {importActions} from '~redux/actions/importActions';
import {importDetails} from '~redux/queries/importQueries';
import {imports} from '~redux/slices/importsSlice';
import {useActions} from '../data/useActions';
import {useLedgerConnection} from '../data/useLedgerConnection';
import {useQuery} from '../data/useQuery';
import {useRecordList} from '../data/useRecordList';
import {useCurrentMember} from '../useSession';

export const usePastImportList = () => useRecordList(imports);

export const usePastImport = id => useQuery(importDetails, id);

/** Returns the header action that opens Past imports, or null for anyone but an admin. */
export function usePastImportsAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return isAdmin(useCurrentMember())
    ? {
        icon: RotateCcwClock,
        label: t('imports.past.title'),
        onPress: () => navigation.navigate('PastImports'),
      }
    : null;
}

export function useUndoImport() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {undoImport} = useActions(importActions);
  const assertConnected = useLedgerConnection();

  return async function confirmUndo(record) {
    assertConnected();
    const isConfirmed = await dialogs.confirm({
      title: t('imports.undo.question'),
      message: t(`imports.undo.warnings.${record.kind}`),
      confirmLabel: t('imports.undo.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const {keptCount} = await undoImport(record);
      dialogs.showToast({message: t('imports.undo.done', {count: keptCount})});
    }
  };
}
