import {formatMonth} from '@kaambahi/domain/dateFormats';
import {Notice} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useFirstOpenDate} from '~hooks/gstReturns/useGstReturns';
import {useClosedMonths} from '~hooks/monthEnd/useClosedMonths';

/** Says which return an advance's tax falls in, when the month of `date` is filed or closed. */
export const FiledMonthNotice = ({date}) => {
  const {t} = useTranslation();
  const {isClosed} = useClosedMonths();
  const returnDate = useFirstOpenDate(date);

  return returnDate === date ? null : (
    <Notice
      tone="warning"
      message={t('payments.filedMonth', {
        context: isClosed(date) ? 'closed' : undefined,
        month: formatMonth(date),
        openMonth: formatMonth(returnDate),
      })}
    />
  );
};
