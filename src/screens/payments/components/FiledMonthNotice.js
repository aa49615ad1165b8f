import {formatMonth} from '@kaambahi/domain/dateFormats';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useFirstOpenDate} from '~hooks/gstReturns/useGstReturns';

/** Says which return an advance's tax falls in, when the month of `date` is already filed. */
export const FiledMonthNotice = ({date}) => {
  const {t} = useTranslation();
  const returnDate = useFirstOpenDate(date);

  return returnDate === date ? null : (
    <Notice
      tone="warning"
      message={t('payments.filedMonth', {
        month: formatMonth(date),
        openMonth: formatMonth(returnDate),
      })}
    />
  );
};
