import {useNavigation} from '@react-navigation/native';
import {Button, ButtonRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useCreateOnce} from '~hooks/forms/useCreateOnce';
import {useQuoteActions} from '~hooks/proposals/useQuotes';
import {useIsNarrowerThan} from '~hooks/useIsNarrowerThan';
import {useOfferFixedPrice} from './useOfferFixedPrice';

// Below this width, the two full labels do not fit one row.
const MIN_WIDTH_FOR_FULL_LABELS = 390;

export const ConvertButtons = ({quote, canInvoice, onConvertToProject}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const {convertToInvoice} = useQuoteActions();
  const {createOnce: createInvoiceOnce} = useCreateOnce();
  const offerFixedPrice = useOfferFixedPrice(quote);
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_FULL_LABELS);
  const labelOptions = {context: isNarrow ? 'short' : undefined};

  async function createInvoice() {
    await offerFixedPrice();
    const invoice = await createInvoiceOnce(id =>
      convertToInvoice(quote.id, {id}),
    );
    dialogs.showToast({message: t('proposals.convert.invoiceDone')});
    navigation.navigate('Invoice', {id: invoice.id});
  }

  return (
    <ButtonRow>
      {!quote.projectId && (
        <Button
          variant="secondary"
          label={t('proposals.convert.toProject', labelOptions)}
          onPress={onConvertToProject}
        />
      )}
      {canInvoice && (
        <Button
          variant="main"
          label={t('proposals.convert.toInvoice', labelOptions)}
          onPress={createInvoice}
        />
      )}
    </ButtonRow>
  );
};
