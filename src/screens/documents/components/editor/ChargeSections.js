import {Card, Deferred, Divider, Section, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {TotalRows} from '../TotalRows';
import {DiscountFields} from './DiscountFields';
import {LinesEditor} from './LinesEditor';

/** The lines, discount and terms of a document or a recurring bill, with their live `totals`. */
export const ChargeSections = ({totals, afterTotals}) => {
  const {t} = useTranslation();
  const discountUnit = useFormSelector(form => form.values.discountUnit);
  const hasLines = useFormSelector(form => form.values.lines.length > 0);

  return (
    <>
      <LinesEditor isTaxed={totals.taxTreatment !== 'none'} />
      <Deferred isEnabled={hasLines}>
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
      </Deferred>
    </>
  );
};
