import {RULE_STATUSES} from '@kaambahi/domain/recurring/rules';
import Repeat from 'lucide-react-native/icons/repeat';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {
  useRecurringRuleCounts,
  useRecurringRuleList,
} from '~hooks/recurring/useRecurringRules';
import {RuleRow} from './components/RuleRow';
import {SourceInvoicePicker} from './components/SourceInvoicePicker';

const renderRow = rule => <RuleRow rule={rule} />;

export const RecurringRulesScreen = () => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState('all');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const list = useRecurringRuleList({
    status: filterKey === 'all' ? undefined : filterKey,
    q: query,
  });
  const counts = useRecurringRuleCounts();
  const createAction = {
    label: t('recurring.new'),
    onPress: () => setIsPickerOpen(true),
  };
  const filterOptions = ['all', ...RULE_STATUSES].map(key => ({
    value: key,
    label: t(`recurring.status.${key}`),
    count: counts?.[key],
  }));

  return (
    <ListPage
      title={t('recurring.title')}
      subtitle={t('recurring.subtitle')}
      createLabel={createAction.label}
      onCreate={createAction.onPress}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('recurring.search'),
      }}
      filter={{
        options: filterOptions,
        value: filterKey,
        onChange: setFilterKey,
      }}
      list={list}
      renderRow={renderRow}
      empty={{
        icon: Repeat,
        message: t('recurring.empty'),
        action: createAction,
      }}>
      {isPickerOpen && (
        <SourceInvoicePicker onClose={() => setIsPickerOpen(false)} />
      )}
    </ListPage>
  );
};
