import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {useState} from 'react';
import {ListPage} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useImportAction} from '~hooks/imports/useImports';
import {
  useDocumentCounts,
  useDocumentList,
} from '~hooks/documents/useDocuments';
import {useDateRange} from '~hooks/useDateRange';
import {DocumentFilterChips} from './DocumentFilterChips';
import {DocumentRow} from './DocumentRow';

// These have a chip only once there is such a document.
const RARE_STATUSES = ['notSent', 'credited', 'written_off'];
// The rows that fit the first frame, below both rows of chips.
const ROW_COUNT_BELOW_CHIPS = 8;

/**
 * `statusFilters` maps each chip's key to its API filter. A list narrowed by
 * `filter` has no chips, because their counts cover every document.
 */
export const DocumentList = ({
  type,
  icon,
  statusFilters,
  filterKey = 'all',
  filter,
  title,
  actions,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [query, setQuery] = useState('');
  const [statusKey, setStatusKey] = useState(filterKey);
  const dateRange = useDateRange();
  const [project, setProject] = useState(null);
  const list = useDocumentList({
    type,
    ...dateRange.range,
    projectId: project?.id,
    ...statusFilters[statusKey],
    ...filter,
    q: query,
  });
  const counts = useDocumentCounts(type);
  const importAction = useImportAction('invoices');

  const typeTitle = t(`documents.types.${type}.title`);
  const createAction = {
    label: t(`documents.types.${type}.new`),
    onPress: () =>
      navigation.navigate('DocumentEditor', {
        type,
        ..._.pick(filter, ['clientId', 'projectId']),
      }),
  };
  const extraFilter = {
    control: (
      <DocumentFilterChips
        dateRange={dateRange}
        project={project}
        onProjectChange={setProject}
      />
    ),
    isSet: Boolean(dateRange.range || project),
    onClear() {
      dateRange.setPreset(null);
      setProject(null);
    },
  };
  const chips = {
    value: statusKey,
    onChange: setStatusKey,
    options: Object.keys(statusFilters)
      .filter(
        key =>
          !RARE_STATUSES.includes(key) ||
          counts?.[key] > 0 ||
          key === statusKey,
      )
      .map(key => ({
        value: key,
        label: t(`documents.status.${key}`),
        count: extraFilter.isSet ? undefined : counts?.[key],
      })),
  };

  const groupSubtitle = filter?.unpaid
    ? t('documents.list.balances')
    : typeTitle;
  const renderRow = document => (
    <DocumentRow
      document={document}
      hidesClient={Boolean(filter?.clientId)}
      showsBalance={filter?.unpaid}
    />
  );

  return (
    <ListPage
      title={title ?? typeTitle}
      subtitle={title ? groupSubtitle : t(`documents.types.${type}.subtitle`)}
      actions={actions}
      createLabel={createAction.label}
      onCreate={createAction.onPress}
      list={list}
      initialRowCount={filter ? undefined : ROW_COUNT_BELOW_CHIPS}
      renderRow={renderRow}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('documents.list.search'),
      }}
      filter={filter ? undefined : chips}
      extraFilter={filter ? undefined : extraFilter}
      empty={
        filter
          ? {icon, message: t('documents.list.noneInGroup')}
          : {
              icon,
              message: t(`documents.types.${type}.empty`),
              action: createAction,
              secondaryAction: type === 'invoice' && importAction,
            }
      }
    />
  );
};
