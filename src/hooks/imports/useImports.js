import {useNavigation} from '@react-navigation/native';
import {useTranslation} from '~context/TranslationContext';
import {importActions} from '~redux/actions/importActions';
import {lastImportedNumbers} from '~redux/queries/importQueries';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useImportSteps} from './useImportSteps';

export function useRecordImport(kind) {
  const {sendImportFile} = useActions(importActions);
  return useImportSteps(upload => sendImportFile(kind, upload));
}

/** Returns the highest `{number, sequence}` that imports saw in a series, or undefined. */
export function useLastImportedNumber({prefix, financialYear}) {
  const {data} = useQuery(lastImportedNumbers, {prefix});
  return data?.items.find(item => item.financialYear === financialYear);
}

/** Returns the action with which an empty list offers its import. */
export function useImportAction(kind) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('imports.title'),
    onPress: () => navigation.navigate('Import', {kind}),
  };
}
