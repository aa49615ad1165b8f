import {formatInstant} from '@kaambahi/domain/dateFormats';
import _ from 'lodash';
import {Section, Timeline} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisationHistory} from '~hooks/organisation/useOrganisationActions';

function getChangeKind(from, to) {
  if (!from) {
    return 'added';
  }
  return to ? 'replaced' : 'removed';
}

export const PaymentDetailsHistory = () => {
  const {t} = useTranslation();
  const entries = _.filter(useOrganisationHistory(), {
    action: 'payment_details_changed',
  });

  const formatChange = ({field, from, to}) =>
    t(`settings.bank.changes.${getChangeKind(from, to)}`, {
      replace: {label: t(`organisation.fields.${field}`), from, to},
    });

  const toEvent = ({details, memberName, createdAt}) => ({
    title: memberName,
    note: details.changes.map(formatChange).join('\n'),
    caption: formatInstant(createdAt),
  });

  return entries.length > 0 ? (
    <Section title={t('settings.bank.history')}>
      <Timeline events={entries.map(toEvent).reverse()} />
    </Section>
  ) : null;
};
