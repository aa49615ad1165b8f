import {useDeferredValue} from 'react';
import {Card, Deferred, Divider, Section, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {TotalRows} from '../TotalRows';
import {DiscountFields} from './DiscountFields';
import {LinesEditor} from './LinesEditor';

// Deferred, so that rendering the breakdown never delays a typed character.
const LiveTotalRows = () => (
  <TotalRows totals={useDeferredValue(useFormSelector(form => form.totals))} />
);

/** The lines, discount and terms of a document or a recurring bill. The enclosing form must have `totals`. */
export const ChargeSections = ({afterTotals}) => {
  const {t} = useTranslation();
  const discountUnit = useFormSelector(form => form.values.discountUnit);
  const hasLines = useFormSelector(form => form.values.lines.length > 0);
  const isTaxed = useFormSelector(form => form.totals.taxTreatment !== 'none');

  return (
    <>
      <LinesEditor isTaxed={isTaxed} />
      <Deferred isEnabled={hasLines}>
        <Section title={t('documents.totals.title')}>
          <DiscountFields unit={discountUnit} />
          <Divider />
          <LiveTotalRows />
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
