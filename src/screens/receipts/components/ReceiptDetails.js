import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import Users from 'lucide-react-native/icons/users';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import {formatInstant} from '@kaambahi/domain/dateFormats';
import {Card, DetailRow, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const ReceiptDetails = ({receipt}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clientId, bankLineId, replacesId, voidedAt} = receipt;
  const links = _.compact([
    {
      screen: 'Client',
      id: clientId,
      icon: Users,
      title: receipt.clientName,
    },
    bankLineId && {
      screen: 'Deposit',
      id: bankLineId,
      icon: Landmark,
      title: t('receipts.links.deposit'),
    },
    replacesId && {
      screen: 'Receipt',
      id: replacesId,
      icon: Pencil,
      title: t('receipts.links.replaced'),
    },
  ]);

  return (
    <>
      <Section title={t('receipts.details')}>
        <DetailRow
          label={t('payments.method')}
          value={t(`payments.methods.${receipt.method}`)}
        />
        <DetailRow label={t('payments.reference')} value={receipt.reference} />
        <DetailRow
          label={t('payments.voided')}
          value={voidedAt && formatInstant(voidedAt)}
        />
        <DetailRow
          label={t('payments.void.reason')}
          value={receipt.voidReason}
        />
      </Section>
      <Card isList>
        {links.map(({screen, id, ...rowProps}) => (
          <ListRow
            key={screen}
            showsChevron
            {...rowProps}
            onPress={() => navigation.push(screen, {id})}
          />
        ))}
      </Card>
    </>
  );
};
