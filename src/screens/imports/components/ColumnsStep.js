import {useState} from 'react';
import {AppText, Section, SelectControl, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';

/** Unmatched optional fields stay hidden until asked for. */
export const ColumnsStep = ({steps, getFieldLabel}) => {
  const {t} = useTranslation();
  const [showsAllFields, setShowsAllFields] = useState(false);
  const {layout, mapping} = steps;
  const allFields = Object.keys(layout.mapping);
  const isMissing = field => layout.missingFields.includes(field);
  const fields =
    showsAllFields || layout.missingFields.length > 0
      ? allFields
      : allFields.filter(field => layout.mapping[field] !== null);
  const columnOptions = layout.headers
    .filter(({name, sample}) => name || sample)
    .map(({index, name, sample}) => ({
      value: String(index),
      label: name || t('imports.columns.unnamed', {number: index + 1}),
      description: sample,
    }));

  const renderField = field => {
    const index = mapping[field];
    const sample = layout.headers[index]?.sample;
    return (
      <SelectControl
        key={field}
        label={getFieldLabel(field)}
        placeholder={t('imports.columns.unmatched')}
        hint={sample ? t('imports.columns.sample', {sample}) : undefined}
        error={
          index === null && isMissing(field)
            ? t('imports.columns.required')
            : undefined
        }
        options={columnOptions}
        value={index === null ? null : String(index)}
        onChange={value =>
          steps.mapColumn(field, value === null ? null : Number(value))
        }
        isClearable
      />
    );
  };

  return (
    <Section title={t('imports.columns.title')}>
      <AppText color="textSecondary">{t('imports.columns.hint')}</AppText>
      {layout.sheetNames.length > 1 && (
        <SelectControl
          label={t('imports.columns.sheet')}
          options={layout.sheetNames.map((label, index) => ({
            value: String(index),
            label,
          }))}
          value={String(layout.sheet)}
          onChange={value => steps.selectSheet(Number(value))}
        />
      )}
      {fields.map(renderField)}
      {fields.length < allFields.length && (
        <TextButton
          label={t('imports.columns.showAll')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
    </Section>
  );
};
