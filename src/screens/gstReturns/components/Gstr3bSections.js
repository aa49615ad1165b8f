import {isIff} from '@kaambahi/domain/gst/periods';
import {formatState} from '@kaambahi/domain/gst/states';
import {formatRupees, isZero} from '@kaambahi/domain/money';
import _ from 'lodash';
import {useState} from 'react';
import {BottomSheet, Footnote, ListRow, Section} from '~components';
import {TaxRows} from '~components/content/TaxRows';
import {useTranslation} from '~context/TranslationContext';

/** Tables 3.1 and 3.2. A row of 3.1 opens its tax by head. */
export const Gstr3bSections = ({
  gstr3b: {rows, totals, interState},
  period,
}) => {
  const {t} = useTranslation();
  const [openName, setOpenName] = useState(null);
  const getTitle = name => t(`gstReturns.gstr3b.rows.${name}`);
  const formatTax = tax =>
    !isZero(tax) && t('gstReturns.sections.tax', {tax: formatRupees(tax)});
  const usedRows = _.omitBy(
    rows,
    row => isZero(row.taxable) && isZero(row.tax),
  );

  return _.isEmpty(usedRows) ? null : (
    <>
      <Section isList title={t('gstReturns.gstr3b.title')}>
        {_.map(usedRows, ({taxable, tax}, name) => (
          <ListRow
            key={name}
            title={getTitle(name)}
            amount={taxable}
            caption={formatTax(tax)}
            onPress={() => setOpenName(name)}
          />
        ))}
        <ListRow
          title={getTitle('totals')}
          amount={totals.tax}
          onPress={() => setOpenName('totals')}
        />
      </Section>
      {interState.length > 0 && (
        <Section isList title={t('gstReturns.gstr3b.interStateTitle')}>
          {interState.map(({placeOfSupply, taxable, igst}) => (
            <ListRow
              key={placeOfSupply}
              title={formatState(placeOfSupply)}
              subtitle={t('gstReturns.gstr3b.unregistered')}
              amount={taxable}
              caption={formatTax(igst)}
            />
          ))}
        </Section>
      )}
      <Footnote>
        {t('gstReturns.gstr3b.definition', {
          context: isIff(period) ? 'iff' : undefined,
        })}
      </Footnote>
      {openName && (
        <BottomSheet
          title={getTitle(openName)}
          onClose={() => setOpenName(null)}>
          <TaxRows amounts={rows[openName] ?? totals} />
        </BottomSheet>
      )}
    </>
  );
};
