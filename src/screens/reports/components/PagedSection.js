import {useState} from 'react';
import {Section, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';

const PAGE_SIZE = 20;

/** Shows `rows` a page at a time, above `children`. `renderRow` sets the key. */
export const PagedSection = ({title, rows, renderRow, children}) => {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);

  return (
    <Section isList title={title}>
      {rows.slice(0, rowCount).map(renderRow)}
      {rows.length > rowCount && (
        <TextButton
          label={t('reports.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {children}
    </Section>
  );
};
