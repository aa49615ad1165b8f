import Package from 'lucide-react-native/icons/package';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useImportMenuAction} from '~hooks/imports/useImportMenuAction';
import {useImportAction} from '~hooks/imports/useImports';
import {useItemCounts, useItemList} from '~hooks/items/useItems';
import {ItemRow} from './components/ItemRow';

const FILTERS = {active: {active: true}, inactive: {active: false}};

export const ItemsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const [filterKey, setFilterKey] = useState('active');
  const list = useItemList({...FILTERS[filterKey], q: query});
  const counts = useItemCounts();
  const importAction = useImportAction('items');
  const importMenuAction = useImportMenuAction('items');
  const openEditor = () => navigation.navigate('ItemEditor');
  const filterOptions = Object.keys(FILTERS).map(key => ({
    value: key,
    label: t(`items.${key}`),
    count: counts?.[key],
  }));

  return (
    <ListPage
      title={t('items.title')}
      subtitle={t('items.subtitle')}
      actions={[importMenuAction]}
      createLabel={t('items.new')}
      onCreate={openEditor}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('items.search'),
      }}
      filter={{
        options: filterOptions,
        value: filterKey,
        onChange: setFilterKey,
      }}
      list={list}
      renderRow={item => <ItemRow item={item} />}
      empty={{
        icon: Package,
        message: t('items.empty'),
        action: {label: t('items.add'), onPress: openEditor},
        secondaryAction: importAction,
      }}
    />
  );
};
