import FileUp from 'lucide-react-native/icons/file-up';
import {useTranslation} from '~context/TranslationContext';
import {useImportAction} from './useImports';

/** Returns the action with which a list's header or menu offers its import. */
export function useImportMenuAction(kind) {
  const {t} = useTranslation();
  const {onPress} = useImportAction(kind);
  return {icon: FileUp, label: t(`imports.kinds.${kind}.title`), onPress};
}
