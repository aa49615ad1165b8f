import {
  buildBlankLine,
  buildItemLine,
} from '@kaambahi/domain/documents/formLines';
import {MAX_LINE_COUNT} from '@kaambahi/domain/limits';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useState} from 'react';
import {Button, ButtonRow, Notice} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useIsNarrowerThan} from '~hooks/useIsNarrowerThan';
import {useOrganisation} from '~hooks/useSession';
import {CatalogueSheet} from './CatalogueSheet';

// Below this width, the two full labels do not fit one row.
const MIN_WIDTH_FOR_FULL_LABELS = 360;

export const AddLineButtons = memo(({isFull, onAdd}) => {
  const {t} = useTranslation();
  const organisation = useOrganisation();
  const currency = useFormSelector(form => form.totals.currency);
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);
  const isNarrow = useIsNarrowerThan(MIN_WIDTH_FOR_FULL_LABELS);

  if (isFull) {
    return (
      <Notice
        tone="neutral"
        message={t('documents.lines.limit', {count: MAX_LINE_COUNT})}
      />
    );
  }
  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('documents.lines.new')}
          onPress={() => onAdd(buildBlankLine(organisation))}
        />
        <Button
          variant="secondary"
          icon={Package}
          label={t(
            isNarrow
              ? 'documents.lines.catalogue'
              : 'documents.lines.fromCatalogue',
          )}
          onPress={() => setIsCatalogueOpen(true)}
        />
      </ButtonRow>
      {isCatalogueOpen && (
        <CatalogueSheet
          onSelect={item => onAdd(buildItemLine(item, currency))}
          onClose={() => setIsCatalogueOpen(false)}
        />
      )}
    </>
  );
});
