import _ from 'lodash';
import {AppText, DetailRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

const MAX_LIST_LENGTH = 120;

/** Says what was read, because a recognised layout skips the Columns step. */
export const FileCard = ({steps: {file, layout, showColumns}}) => {
  const {t} = useTranslation();
  const {headers, mapping, sheetNames, sheet, rowCount} = layout;
  const mappedIndexes = Object.values(mapping);
  const unreadNames = headers
    .filter(
      ({index, name, sample}) =>
        name && sample && !mappedIndexes.includes(index),
    )
    .map(({name}) => name);

  return (
    <Section
      title={t('imports.file.title')}
      action={{label: t('imports.file.changeColumns'), onPress: showColumns}}>
      <DetailRow label={t('imports.file.name')} value={file.name} />
      {sheetNames.length > 1 && (
        <DetailRow
          label={t('imports.columns.sheet')}
          value={sheetNames[sheet]}
        />
      )}
      <DetailRow label={t('imports.file.rows')} value={String(rowCount)} />
      {unreadNames.length > 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('imports.file.unreadColumns', {
            names: _.truncate(unreadNames.join(', '), {
              length: MAX_LIST_LENGTH,
              separator: ', ',
              omission: '…',
            }),
          })}
        </AppText>
      )}
    </Section>
  );
};
