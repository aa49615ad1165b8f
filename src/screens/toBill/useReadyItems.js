import {v7 as uuidv7} from 'uuid';
import {useTranslation} from '~context/TranslationContext';
import {combineRequests} from '~hooks/data/combineRequests';
import {useNextStages, useQuoteActions} from '~hooks/proposals/useQuotes';
import {
  useTimeBillingActions,
  useUnbilledTime,
} from '~hooks/timeBilling/useTimeBilling';
import {formatReadyQuantity} from '~screens/timeBilling/readyLabels';
import {retryLostResponse} from '~services/http/idempotency';

function createWithRetry(createRecord) {
  const id = uuidv7();
  return retryLostResponse(() => createRecord(id));
}

/** Returns what is ready to bill in `period`. Each of its `items` has a `createDraft()`. */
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
    createDraft: () =>
      createWithRetry(id => billTime(project.id, {...period, id})),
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
    createDraft: () =>
      createWithRetry(id => convertToInvoice(quoteId, {stageIndex, id})),
  });

  return {
    items: [
      ...(unbilled?.projects ?? []).map(toProjectItem),
      ...stages.map(toStageItem),
    ],
    unratedProjects: unbilled?.unratedProjects ?? [],
    request: combineRequests([request, stagesRequest]),
  };
}
