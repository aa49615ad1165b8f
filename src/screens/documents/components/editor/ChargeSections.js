import {useTranslation} from 'react-i18next';
import {Card, Divider, Section, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {TotalRows} from '../TotalRows';
import {DiscountFields} from './DiscountFields';
import {LinesEditor} from './LinesEditor';

/** The lines, discount and terms of a document or a recurring bill, with their live `totals`. */
export const ChargeSections = ({totals, afterTotals}) => {
  const {t} = useTranslation();
  const discountUnit = useFormSelector(form => form.values.discountUnit);

  return (
    <>
      <LinesEditor isTaxed={totals.taxTreatment !== 'none'} />
      <Section title={t('documents.totals.title')}>
        <DiscountFields unit={discountUnit} />
        <Divider />
        <TotalRows totals={totals} />
      </Section>
      {afterTotals}
      <Card>
        <TextField
          isOptional
          name="terms"
          preset="multiline"
          label={t('documents.editor.terms')}
        />
      </Card>
    </>
  );
};
