import {
  bankLineActions,
  bankLineCounts,
  bankLines,
} from '~redux/slices/bankLinesSlice';
import {useActions} from '../data/useActions';
import {useQuery} from '../data/useQuery';
import {useRecord} from '../data/useRecord';
import {useRecordList} from '../data/useRecordList';
import {useImportSteps} from '../imports/useImportSteps';

export const useBankLineList = filter => useRecordList(bankLines, filter);

export const useBankLine = id => useRecord(bankLines, id);

/** Returns `{open, confirmed, ignored, openAmount}`, or undefined until they load. */
export const useBankLineCounts = () => useQuery(bankLineCounts).data;

export const useBankLineActions = () => useActions(bankLineActions);

export const useStatementImport = () =>
  useImportSteps(useBankLineActions().sendStatement);
