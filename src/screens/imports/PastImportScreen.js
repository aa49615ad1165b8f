import {formatInstant} from '@kaambahi/domain/dateFormats';
import {Button, DetailRow, Notice, Page, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {usePastImport, useUndoImport} from '~hooks/imports/usePastImports';
import {KeptRecords} from './components/KeptRecords';
import {UndoSummary} from './components/UndoSummary';

const ImportDetails = ({record}) => {
  const {t} = useTranslation();
  const {kind, undo, undoneAt, keptCount} = record;

  return (
    <>
      {undoneAt ? (
        <Notice
          tone="success"
          title={t('imports.past.undone', {count: keptCount})}
          message={formatInstant(undoneAt)}
        />
      ) : null}
      {!undoneAt && !undo.hasChanges && (
        <Notice message={t('imports.undo.nothing')} />
      )}
      {undo.hasChanges && <UndoSummary kind={kind} undo={undo} />}
      {undo.keptCount > 0 && <KeptRecords undo={undo} />}
      <Section title={t('imports.file.title')}>
        <DetailRow label={t('imports.file.name')} value={record.fileName} />
        <DetailRow
          label={t('imports.past.createdAt')}
          value={formatInstant(record.createdAt)}
        />
        <DetailRow label={t('imports.past.member')} value={record.memberName} />
        <DetailRow
          label={t('imports.past.added')}
          value={t(`imports.past.counts.${kind}`, {count: record.recordCount})}
        />
      </Section>
    </>
  );
};

/** Params: `{id}`. */
export const PastImportScreen = ({route}) => {
  const {t} = useTranslation();
  const {data: record, request} = usePastImport(route.params.id);
  const confirmUndo = useUndoImport();

  return (
    <Page
      isCompact
      title={t(record ? `imports.past.kinds.${record.kind}` : 'imports.title')}
      request={request}
      footer={
        record?.undo.hasChanges && (
          <Button
            variant="danger"
            label={t('imports.undo.action')}
            onPress={() => confirmUndo(record)}
          />
        )
      }>
      {record && <ImportDetails record={record} />}
    </Page>
  );
};
