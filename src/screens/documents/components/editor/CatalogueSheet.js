import {formatRupees} from '@kaambahi/domain/money';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {PickerSheet} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useItemList} from '~hooks/items/useItems';

export const CatalogueSheet = ({onSelect, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const list = useItemList({active: true, q: query});

  const toOption = item => ({
    value: item.id,
    label: item.name,
    description: t('documents.lines.itemPrice', {
      price: formatRupees(item.unitPrice),
      unit: item.unit,
    }),
  });

  return (
    <PickerSheet
      title={t('documents.lines.catalogue')}
      list={list}
      toOption={toOption}
      emptyMessage={t('documents.lines.emptyCatalogue')}
      createAction={{
        label: t('items.new'),
        onPress: () => navigation.navigate('ItemEditor'),
      }}
      onSearch={setQuery}
      onSelect={(id, item) => onSelect(item)}
      onClose={onClose}
    />
  );
};
