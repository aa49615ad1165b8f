import {useNavigation} from '@react-navigation/native';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';

/**
 * Returns a function that deletes the screen's record with `deleteRecord(id, expectedVersion)`,
 * and closes the screen. If someone else has changed the record, it says so and resolves to false.
 */
export function useDeleteShownRecord(deleteRecord) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();

  return async function deleteShownRecord({id, version}) {
    try {
      await deleteRecord(id, version);
    } catch (error) {
      if (error.code !== 'record_changed') {
        throw error;
      }
      await dialogs.alert({
        title: t('changes.notDeleted.title'),
        message: t('changes.notDeleted.message'),
      });
      return false;
    }
    // The user may have left during the request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    return true;
  };
}
