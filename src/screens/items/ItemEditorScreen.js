import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useItem} from '~hooks/items/useItems';
import {ItemForm} from './components/ItemForm';

export const ItemEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const id = route.params?.id;
  const {item, request} = useItem(id);
  const title = t(id ? 'items.edit' : 'items.new');

  return request.hasData ? (
    <ItemForm title={title} item={item} />
  ) : (
    <Page isCompact title={title} request={request} />
  );
};
