import _ from 'lodash';
import {useState} from 'react';
import {AppText, Button, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

export const PagedSection = ({title, entries, totalCount, renderEntry}) => {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const hasMore = visibleCount < entries.length;

  return (
    <>
      <Section isList title={title}>
        {_.take(entries, visibleCount).map(renderEntry)}
      </Section>
      {hasMore && (
        <Button
          variant="quiet"
          label={t('imports.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {!hasMore && totalCount > entries.length && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('imports.unlisted', {count: totalCount - entries.length})}
        </AppText>
      )}
    </>
  );
};
