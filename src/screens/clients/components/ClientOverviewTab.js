import {formatState} from '@kaambahi/domain/gst/states';
import {formatRupees} from '@kaambahi/domain/money';
import Archive from 'lucide-react-native/icons/archive';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DetailRow,
  FigureTile,
  ScrollArea,
  Section,
  TileGrid,
} from '~components';
import {useClientArchiving} from '~hooks/useClientArchiving';
import {ClientContactSection} from './ClientContactSection';

export const ClientOverviewTab = ({client, hasFinanceAccess}) => {
  const {t} = useTranslation();
  const {archiveClient} = useClientArchiving(client);

  return (
    <ScrollArea>
      {hasFinanceAccess && client.balanceDue && (
        <TileGrid>
          <FigureTile
            icon={Wallet}
            label={t('clients.balanceDue')}
            value={formatRupees(client.balanceDue)}
          />
        </TileGrid>
      )}
      <ClientContactSection client={client} />
      <Section title={t('clients.sections.billing')}>
        <DetailRow
          label={t('clients.fields.gstin')}
          value={client.gstin ?? t('clients.unregistered')}
        />
        <DetailRow
          label={t('clients.fields.state')}
          value={formatState(client.stateCode)}
        />
        <DetailRow
          label={t('clients.fields.address')}
          value={client.billingAddress}
        />
      </Section>
      {hasFinanceAccess && !client.archived && (
        <Button
          variant="quiet"
          icon={Archive}
          label={t('clients.archive.action')}
          onPress={archiveClient}
        />
      )}
    </ScrollArea>
  );
};
