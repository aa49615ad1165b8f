import {v7 as uuidv7} from 'uuid';
import {useTranslation} from '~context/TranslationContext';
import {combineRequests} from '~hooks/data/combineRequests';
import {useNextStages, useQuoteActions} from '~hooks/proposals/useQuotes';
import {
  useTimeBillingActions,
  useUnbilledTime,
} from '~hooks/timeBilling/useTimeBilling';
import {formatReadyQuantity} from '~screens/timeBilling/readyLabels';

/**
 * Returns what is ready to bill in `period`. Each of its `items` has a `createDraft()`, whose
 * retry needs no stable id, because the first draft holds the hours or the stage.
 */
export function useReadyItems(period) {
  const {t} = useTranslation();
  const {unbilled, request} = useUnbilledTime(period);
  const {stages = [], request: stagesRequest} = useNextStages();
  const {billTime} = useTimeBillingActions();
  const {convertToInvoice} = useQuoteActions();

  const toProjectItem = project => ({
    ...project,
    description: formatReadyQuantity(t, project),
    route: ['BillTime', {projectId: project.id}],
    createDraft: () => billTime(project.id, {...period, id: uuidv7()}),
  });

  const toStageItem = ({quoteId, stageIndex, ...stage}) => ({
    id: `${quoteId}:${stageIndex}`,
    isStage: true,
    name: stage.title ?? stage.quoteNumber,
    clientName: stage.clientName,
    value: stage.amount,
    currency: stage.currency,
    description: t('toBill.stage', {name: stage.name}),
    route: ['Proposal', {id: quoteId}],
    createDraft: () => convertToInvoice(quoteId, {stageIndex, id: uuidv7()}),
  });

  return {
    items: [
      ...(unbilled?.projects ?? []).map(toProjectItem),
      ...stages.map(toStageItem),
    ],
    request: combineRequests([request, stagesRequest]),
  };
}
