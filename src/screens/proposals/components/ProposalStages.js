import {isStaged, listStages} from '@kaambahi/domain/contracts/stageShares';
import Milestone from 'lucide-react-native/icons/milestone';
import {useState} from 'react';
import {Button, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {ContractSection} from '~screens/contracts/components/ContractSection';
import {StagesSheet} from './StagesSheet';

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
export const ProposalStages = ({quote, hasInvoice}) => {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = () => setIsEditing(true);

  if (quote.status !== 'accepted') {
    return isStaged(quote) && <StageSchedule quote={quote} />;
  }
  return (
    <>
      {isStaged(quote) && (
        <ContractSection
          quoteId={quote.id}
          action={
            !hasInvoice && {
              label: t('contracts.stages.edit'),
              onPress: openSheet,
            }
          }
        />
      )}
      {!isStaged(quote) && !hasInvoice && (
        <Button
          variant="secondary"
          icon={Milestone}
          label={t('contracts.stages.start')}
          onPress={openSheet}
        />
      )}
      {isEditing && (
        <StagesSheet quote={quote} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
};
