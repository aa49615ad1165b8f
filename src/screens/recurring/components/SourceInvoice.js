import {formatDate} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {Card, ListRow, Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useRecurringRule,
  useRecurringRuleList,
} from '~hooks/recurring/useRecurringRules';

/** The invoice that a new rule repeats, with a warning if an active rule already does. */
export const SourceInvoice = ({
  invoice: {id, number, date, total, currency, recurringId},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {rule: parentRule} = useRecurringRule(recurringId);
  const {records} = useRecurringRuleList({templateDocId: id});
  const activeRule = [parentRule, ...records].find(rule => rule?.active);

  return (
    <>
      <Card isList>
        <ListRow
          title={number ?? t('documents.types.invoice.draft')}
          subtitle={formatDate(date)}
          amount={total}
          currency={currency}
        />
      </Card>
      {activeRule && (
        <Notice
          tone="warning"
          message={t('recurring.setup.alreadyRecurring')}
          action={{
            label: t('recurring.setup.openExisting'),
            onPress: () =>
              navigation.navigate('RecurringRule', {id: activeRule.id}),
          }}
        />
      )}
    </>
  );
};
