import {formatDate} from '@kaambahi/domain/dateFormats';
import {isAdmin} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ListRow} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useClientActions} from '~hooks/clients/useClients';
import {DOCUMENT_TYPES} from '~hooks/documents/documentTypes';
import {usePortalDetails} from '~hooks/eInvoices/usePortalDetails';
import {useAsyncPress} from '~hooks/useAsyncPress';
import {useCurrentMember} from '~hooks/useSession';
import {LineCodesSheet} from '~screens/gstReturns/components/LineCodesSheet';

const MISSING_KINDS = ['sellerFields', 'buyerFields', 'lineNumbers'];

/** Opens the document or, if the portal would refuse it, asks for what it lacks. */
export const PendingRow = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const member = useCurrentMember();
  const {fetchClient} = useClientActions();
  const {requestClientDetails} = usePortalDetails();
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const {id, type, number, clientId, clientName, missing} = document;
  const missingKind = MISSING_KINDS.find(kind => missing?.[kind].length > 0);

  const fixesByKind = {
    sellerFields: () =>
      isAdmin(member)
        ? navigation.navigate('EInvoiceSettings')
        : dialogs.alert({
            title: t('eInvoices.missing.sellerFields'),
            message: t('eInvoices.missing.askAdmin'),
          }),
    buyerFields: async () => requestClientDetails(await fetchClient(clientId)),
    lineNumbers: () => setIsCodeSheetOpen(true),
  };
  const openDocument = () =>
    navigation.navigate(DOCUMENT_TYPES[type].detailScreen, {id});
  const {handlePress} = useAsyncPress(fixesByKind[missingKind] ?? openDocument);

  return (
    <>
      <ListRow
        title={clientName}
        amount={document.total}
        currency={document.currency}
        pill={
          missingKind && {
            label: t(`eInvoices.missing.${missingKind}`),
            tone: 'warning',
          }
        }
        subtitle={number}
        caption={formatDate(document.date)}
        onPress={handlePress}
      />
      {isCodeSheetOpen && missingKind === 'lineNumbers' && (
        <LineCodesSheet
          entry={{
            id,
            number,
            buyerName: clientName,
            lineNumbers: missing.lineNumbers,
            lineCodes: missing.lineNumbers.map(() => null),
          }}
          footnote={t('eInvoices.codes.scope')}
          onClose={() => setIsCodeSheetOpen(false)}
        />
      )}
    </>
  );
};
