import {formatInstant} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import {ListPage, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePastImportList} from '~hooks/imports/usePastImports';

const PastImportRow = ({record}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, kind, fileName, createdAt, recordCount, undoneAt, keptCount} =
    record;

  return (
    <ListRow
      showsChevron
      title={fileName || t(`imports.past.kinds.${kind}`)}
      subtitle={formatInstant(createdAt)}
      caption={
        !undoneAt && t(`imports.past.counts.${kind}`, {count: recordCount})
      }
      pill={
        undoneAt && {
          label: t('imports.past.undone', {count: keptCount}),
          tone: 'neutral',
        }
      }
      onPress={() => navigation.navigate('PastImport', {id})}
    />
  );
};

const renderRow = record => <PastImportRow record={record} />;

export const PastImportsScreen = () => {
  const {t} = useTranslation();
  const list = usePastImportList();

  return (
    <ListPage
      title={t('imports.past.title')}
      subtitle={t('imports.past.subtitle')}
      list={list}
      renderRow={renderRow}
      empty={{icon: FileUp, message: t('imports.past.empty')}}
    />
  );
};
