import {getLocationName, isOverseas} from '@kaambahi/domain/clients';
import {isForeign} from '@kaambahi/domain/currencies';
import {formatState} from '@kaambahi/domain/gst/states';
import Archive from 'lucide-react-native/icons/archive';
import {Button, DetailRow, ScrollArea, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useClientArchiving} from '~hooks/clients/useClientArchiving';
import {AccountPageRow} from '~screens/clientPages/components/AccountPageRow';
import {ClientAccount} from './ClientAccount';
import {ClientContactSection} from './ClientContactSection';

export const ClientOverviewTab = ({client, hasFinanceAccess}) => {
  const {t} = useTranslation();
  const {archiveClient} = useClientArchiving(client);

  return (
    <ScrollArea>
      {hasFinanceAccess && client.balanceDue && (
        <ClientAccount client={client} />
      )}
      <ClientContactSection client={client} />
      {hasFinanceAccess && <AccountPageRow client={client} />}
      <Section title={t('clients.sections.billing')}>
        <DetailRow label={t('clients.fields.legalName')} value={client.name} />
        {isOverseas(client) ? (
          <DetailRow
            label={t('clients.fields.country')}
            value={getLocationName(client)}
          />
        ) : (
          <>
            <DetailRow
              label={t('clients.fields.gstin')}
              value={client.gstin ?? t('clients.unregistered')}
            />
            <DetailRow
              label={t('clients.fields.state', {context: client.gstCategory})}
              value={formatState(client.stateCode)}
            />
          </>
        )}
        {isForeign(client) && (
          <DetailRow
            label={t('clients.fields.currency')}
            value={client.currency}
          />
        )}
        <DetailRow
          label={t('clients.fields.address')}
          value={client.billingAddress}
        />
        <DetailRow
          label={t('clients.fields.tdsRate')}
          value={client.tdsRate && `${client.tdsRate}%`}
        />
        <DetailRow
          label={t('clients.fields.termsDays')}
          value={
            Number.isInteger(client.termsDays)
              ? t('clients.termsDays', {count: client.termsDays})
              : null
          }
        />
        {client.poRequired && (
          <DetailRow
            label={t('clients.fields.poRequired')}
            value={t('changes.yes')}
          />
        )}
      </Section>
      {hasFinanceAccess && !client.archived && (
        <Button
          variant="secondary"
          icon={Archive}
          label={t('clients.archive.action')}
          onPress={archiveClient}
        />
      )}
    </ScrollArea>
  );
};
