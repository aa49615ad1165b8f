import {formatPeriod} from '@kaambahi/domain/gst/periods';
import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useDocumentList} from '~hooks/documents/useDocuments';

/** Warns of drafts dated in `period`, which filing would stop from being issued. */
export const DraftsNotice = ({period}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const filter = {status: 'draft', from: period.from, to: period.to};
  const count = useDocumentList({type: 'invoice', ...filter}).records.length;
  const title = t('gstReturns.drafts.listTitle', {
    period: formatPeriod(period),
  });

  return count === 0 ? null : (
    <Notice
      tone="warning"
      message={t('gstReturns.drafts.message', {count})}
      action={{
        label: t('gstReturns.drafts.open', {count}),
        onPress: () => navigation.navigate('Invoices', {filter, title}),
      }}
    />
  );
};
