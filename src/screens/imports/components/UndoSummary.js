import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import _ from 'lodash';
import {AppText, ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {NoteRow} from './NoteRow';

const RECORD_GROUPS = ['invoices', 'credits', 'deposits'];

export const UndoSummary = ({kind, undo}) => {
  const {t} = useTranslation();
  const {forgottenNumberCount, sharedNumberCount, nextNumbers} = undo;
  const numberNotes = _.compact([
    forgottenNumberCount > 0 &&
      t('imports.undo.reusable', {count: forgottenNumberCount}),
    ...nextNumbers.map(number =>
      preventNumberBreaks(t('imports.undo.nextNumber', {number})),
    ),
    sharedNumberCount > 0 &&
      t('imports.undo.shared', {count: sharedNumberCount}),
  ]);

  return (
    <>
      <Section isList title={t('imports.undo.title')}>
        {RECORD_GROUPS.filter(group => undo[group].count > 0).map(group => (
          <ListRow
            key={group}
            title={t(`imports.undo.${group}`, {count: undo[group].count})}
            amount={undo[group].amount}
          />
        ))}
        {numberNotes.length > 0 && (
          <NoteRow
            title={t('imports.undo.numbers', {count: forgottenNumberCount})}
            note={numberNotes.join(' ')}
          />
        )}
      </Section>
      <AppText variant="caption" color="textSecondary">
        {t(`imports.undo.notes.${kind}`)}
      </AppText>
    </>
  );
};
