import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {memo} from 'react';
import {ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';

export const ItemRow = memo(({item}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {gstin} = useOrganisation();
  const details = [
    item.hsnSac
      ? t(`items.kinds.${item.kind}.code`, {code: item.hsnSac})
      : t(`items.kinds.${item.kind}.name`),
    gstin && t('items.gstRate', {rate: item.gstRate}),
  ];

  return (
    <ListRow
      title={item.name}
      subtitle={_.compact(details).join(' · ')}
      amount={item.unitPrice}
      caption={t('items.perUnit', {unit: item.unit})}
      onPress={() => navigation.navigate('ItemEditor', {id: item.id})}
    />
  );
});
