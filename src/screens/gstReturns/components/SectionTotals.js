import {formatRupees, isZero} from '@kaambahi/domain/money';
import {useState} from 'react';
import {BottomSheet, Footnote, ListRow, Section} from '~components';
import {TaxRows} from '~components/content/TaxRows';
import {useTranslation} from '~context/TranslationContext';

/** Lists the taxable value and tax of each section that has rows. A row opens the tax by head, as the portal shows it. */
export const SectionTotals = ({title, sections}) => {
  const {t} = useTranslation();
  const [openName, setOpenName] = useState(null);
  const getText = (name, part) =>
    t(`gstReturns.sections.${name}.${part}`, {count: sections[name].count});
  const usedSections = Object.entries(sections).filter(
    ([, {count}]) => count > 0,
  );

  return usedSections.length === 0 ? null : (
    <>
      <Section isList title={title}>
        {usedSections.map(([name, {taxable, tax}]) => (
          <ListRow
            key={name}
            title={getText(name, 'title')}
            subtitle={getText(name, 'count')}
            amount={taxable}
            caption={
              !isZero(tax) &&
              t('gstReturns.sections.tax', {tax: formatRupees(tax)})
            }
            onPress={() => setOpenName(name)}
          />
        ))}
      </Section>
      {openName && (
        <BottomSheet
          title={getText(openName, 'title')}
          subtitle={getText(openName, 'count')}
          onClose={() => setOpenName(null)}>
          <TaxRows amounts={sections[openName]} />
          <Footnote>{getText(openName, 'definition')}</Footnote>
        </BottomSheet>
      )}
    </>
  );
};
