import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatExchangeRate} from '@kaambahi/domain/exchangeRates';
import {formatState} from '@kaambahi/domain/gst/states';
import {useNavigation} from '@react-navigation/native';
import {DetailRow, Divider, Section} from '~components';
import {SupplyRow} from '~components/content/SupplyRow';
import {useTranslation} from '~context/TranslationContext';
import {useClient} from '~hooks/clients/useClients';
import {useOrganisation} from '~hooks/useSession';
import {DOCUMENT_TYPES} from '~hooks/documents/documentTypes';
import {Party} from './Party';

/** The parties and dates, then `children`. A draft has no frozen parties, so it shows the current ones. */
export const DocumentDetails = ({document, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const {type, clientId} = document;
  const {client} = useClient(document.buyer ? undefined : clientId);
  const buyer = document.buyer ?? client ?? {name: document.clientName};
  const deadline = document[DOCUMENT_TYPES[type].deadlineField];

  return (
    <Section title={t('documents.details.title')}>
      <Party
        label={t(`documents.types.${type}.recipient`)}
        party={buyer}
        onPress={() => navigation.navigate('Client', {id: clientId})}
      />
      <Party
        label={t('documents.details.seller')}
        party={document.seller ?? organisation}
      />
      <Divider />
      <DetailRow
        label={t('proposals.titleField.label')}
        value={document.title}
      />
      <DetailRow label={t('contracts.po.label')} value={document.poNumber} />
      <DetailRow
        label={t(`documents.types.${type}.date`)}
        value={formatDate(document.date)}
      />
      {deadline && (
        <DetailRow
          label={t(`documents.types.${type}.deadline`)}
          value={formatDate(deadline)}
        />
      )}
      {document.taxTreatment !== 'none' && (
        <DetailRow
          label={t('documents.editor.placeOfSupply')}
          value={formatState(document.placeOfSupply)}
        />
      )}
      <SupplyRow supply={document} />
      <DetailRow
        label={t('supplies.rate.name')}
        value={document.exchangeRate && formatExchangeRate(document)}
      />
      {children}
    </Section>
  );
};
