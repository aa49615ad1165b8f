import {IMPORT_KINDS} from '@kaambahi/domain/imports/kinds';
import {AppText, Card, Section, SegmentedControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {NoteRow} from './NoteRow';

const SOURCES = ['zoho', 'vyapar', 'tally', 'sheet'];

export const FileStep = ({kind, onKindChange}) => {
  const {t} = useTranslation();

  return (
    <>
      <Card>
        <SegmentedControl
          label={t('imports.whatToImport')}
          options={IMPORT_KINDS.map(value => ({
            value,
            label: t(`imports.kinds.${value}.name`),
          }))}
          value={kind}
          onChange={onKindChange}
        />
        <AppText color="textSecondary">
          {t(`imports.kinds.${kind}.about`)}
        </AppText>
      </Card>
      <Section isList title={t('imports.sources.title')}>
        {SOURCES.map(source => (
          <NoteRow
            key={source}
            title={t(`imports.sources.${source}`)}
            note={t(`imports.kinds.${kind}.sources.${source}`)}
          />
        ))}
      </Section>
      <AppText variant="caption" color="textSecondary">
        {t('imports.limits')}
      </AppText>
    </>
  );
};
