import {formatMoney} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {ListRow, TextButton} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '~hooks/forms/useCreateOnce';
import {useQuoteActions} from '~hooks/proposals/useQuotes';
import {isTextLarge, spacing} from '~theme';

/** A stage of an accepted proposal. It opens its invoice, or offers to make one. */
export const StageRow = ({quoteId, stage, currency}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {convertToInvoice} = useQuoteActions();
  const {createOnce} = useCreateOnce();
  const {name, percent, stageIndex, invoice} = stage;
  const amount = formatMoney(stage.amount, currency);
  const subtitle = t('contracts.stages.share', {percent, amount});

  async function billStage() {
    const draft = await createOnce(id =>
      convertToInvoice(quoteId, {id, stageIndex}),
    );
    dialogs.showToast({message: t('proposals.convert.invoiceDone')});
    navigation.push('Invoice', {id: draft.id});
  }

  return invoice ? (
    <ListRow
      showsChevron
      title={name}
      subtitle={subtitle}
      caption={invoice.number ?? t('documents.types.invoice.draft')}
      onPress={() => navigation.push('Invoice', {id: invoice.id})}
    />
  ) : (
    <ListRow
      title={name}
      subtitle={subtitle}
      trailing={
        <TextButton
          label={t('contracts.stages.bill', {
            context: isTextLarge() ? 'short' : undefined,
          })}
          aria-label={t('contracts.stages.billNamed', {name})}
          onPress={billStage}
          style={styles.button}
        />
      }
    />
  );
};

const styles = StyleSheet.create({button: {paddingRight: spacing.sm}});
