import {listStages} from '@kaambahi/domain/contracts/stageShares';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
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

/** A proposal's stages. Once it is accepted they can be billed, and can change until one is. */
export const ProposalStages = ({quote, onEdit}) => {
  const {t} = useTranslation();

  return quote.status === 'accepted' ? (
    <ContractSection
      quoteId={quote.id}
      action={onEdit && {label: t('contracts.stages.edit'), onPress: onEdit}}
    />
  ) : (
    <StageSchedule quote={quote} />
  );
};
