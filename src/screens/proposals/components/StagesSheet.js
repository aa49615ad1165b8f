import {isStaged} from '@kaambahi/domain/contracts/stageShares';
import {stagesFormSchema} from '@kaambahi/domain/schemas/stages';
import {AppText, FormSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentActions} from '~hooks/documents/useDocuments';
import {useRecordForm} from '~hooks/forms/useRecordForm';
import {
  buildFirstStages,
  StageFields,
} from '~screens/contracts/components/StageFields';
import {useOfferFixedPrice} from './useOfferFixedPrice';

/** Gives stages to an accepted `quote` that has no invoice. */
export const StagesSheet = ({quote, onClose}) => {
  const {t} = useTranslation();
  const {updateDocument} = useDocumentActions();
  const offerFixedPrice = useOfferFixedPrice(quote, {isStaged: true});
  const form = useRecordForm({
    record: quote,
    schema: stagesFormSchema,
    defaultValues: {stages: []},
    formatValues: fields =>
      isStaged(fields) ? {} : {stages: buildFirstStages(t)},
    updateRecord: updateDocument,
    async confirmSave(fields) {
      if (isStaged(fields)) {
        await offerFixedPrice();
      }
      return true;
    },
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('contracts.stages.title')}
      subtitle={quote.number}
      submitLabel={t('contracts.stages.save')}
      onClose={onClose}>
      <StageFields />
      <AppText variant="caption" color="textSecondary">
        {t('contracts.stages.lateHint')}
      </AppText>
    </FormSheet>
  );
};
