import {formatDate} from '@kaambahi/domain/dateFormats';
import {useNavigation} from '@react-navigation/native';
import {AppText, ListRow} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PagedSection} from './PagedSection';

const SCREENS_BY_KIND = {
  invoice: 'Invoice',
  credit: 'Receipt',
  deposit: 'Deposit',
};

/** The records that undoing an import leaves, each with its reason. */
export const KeptRecords = ({undo: {kept, keptCount}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <PagedSection
        title={t('imports.undo.kept', {count: keptCount})}
        entries={kept}
        totalCount={keptCount}
        renderEntry={({
          id,
          kind,
          name,
          number,
          date,
          amount,
          currency,
          reason,
        }) => (
          <ListRow
            key={id}
            title={name}
            amount={amount}
            currency={currency}
            subtitle={[
              number ?? formatDate(date),
              t(`imports.undo.reasons.${reason}`),
            ].join('\n')}
            onPress={() => navigation.push(SCREENS_BY_KIND[kind], {id})}
          />
        )}
      />
      <AppText variant="caption" color="textSecondary">
        {t('imports.undo.keptHint')}
      </AppText>
    </>
  );
};
