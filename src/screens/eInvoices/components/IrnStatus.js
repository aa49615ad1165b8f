import {formatInstant} from '@kaambahi/domain/dateFormats';
import {isIrnPending} from '@kaambahi/domain/eInvoices/requirement';
import {useNavigation} from '@react-navigation/native';
import {AppText, DetailRow, Notice, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const PendingIrnNotice = ({document}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return isIrnPending(document) ? (
    <Notice
      tone="warning"
      title={t('eInvoices.pending')}
      message={t('eInvoices.pendingMessage')}
      action={{
        label: t('eInvoices.getIrn'),
        onPress: () => navigation.navigate('EInvoices'),
      }}
    />
  ) : null;
};

export const IrnSection = ({document: {eInvoice}}) => {
  const {t} = useTranslation();

  return eInvoice ? (
    <Section title={t('eInvoices.sectionTitle')}>
      <AppText color="textSecondary">{t('eInvoices.fields.irn')}</AppText>
      <AppText selectable variant="bodyMedium">
        {eInvoice.irn}
      </AppText>
      <DetailRow
        label={t('eInvoices.fields.ackNumber')}
        value={eInvoice.ackNumber}
      />
      <DetailRow
        label={t('eInvoices.fields.acknowledgedAt')}
        value={formatInstant(eInvoice.acknowledgedAt)}
      />
    </Section>
  ) : null;
};
