import {lacksExchangeRate} from '@kaambahi/domain/documents/status';
import {useNavigation} from '@react-navigation/native';
import {Notice} from '~components';
import {MissingLutNotice} from '~components/forms/TaxOptionField';
import {useTranslation} from '~context/TranslationContext';

/** Says what a draft invoice still needs before it can be issued. */
export const SupplyNotices = ({draft}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, type, currency} = draft;

  return (
    <>
      {lacksExchangeRate(draft) && (
        <Notice
          tone="warning"
          message={t('supplies.rate.missing', {currency})}
          action={{
            label: t('supplies.rate.add'),
            onPress: () => navigation.navigate('DocumentEditor', {id, type}),
          }}
        />
      )}
      <MissingLutNotice supply={draft} />
    </>
  );
};
