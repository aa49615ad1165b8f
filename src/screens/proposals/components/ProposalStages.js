import {isStaged, listStages} from '@kaambahi/domain/contracts/stageShares';
import {ListRow, LoadingBoundary, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useContract} from '~hooks/proposals/useQuotes';
import {ContractSection} from '~screens/contracts/components/ContractSection';

const StageSchedule = ({quote}) => {
  const {t} = useTranslation();

  return (
    <Section isList title={t('contracts.stages.title')}>
      {listStages(quote).map(({stageIndex, name, percent, amount}) => (
        <ListRow
          key={stageIndex}
          title={name}
          subtitle={t('contracts.stages.beforeTax', {percent})}
          amount={amount}
          currency={quote.currency}
        />
      ))}
    </Section>
  );
};

/**
 * A proposal's stages, if any. Once it is accepted they can be billed, and can
 * change until one is. `children` follow them, once they have loaded.
 */
export const ProposalStages = ({quote, onEdit, children}) => {
  const {t} = useTranslation();
  const hasContract = isStaged(quote) && quote.status === 'accepted';
  const {contract, request} = useContract(quote.id, {isEnabled: hasContract});

  return (
    <LoadingBoundary requests={[hasContract && request]}>
      {hasContract ? (
        <ContractSection
          quoteId={quote.id}
          contract={contract}
          request={request}
          action={
            onEdit && {label: t('contracts.stages.edit'), onPress: onEdit}
          }
        />
      ) : (
        isStaged(quote) && <StageSchedule quote={quote} />
      )}
      {children}
    </LoadingBoundary>
  );
};
