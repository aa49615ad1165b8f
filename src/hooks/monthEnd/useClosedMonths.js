import {isDateClosed} from '@kaambahi/domain/accounting/closing';
import {formatMonth} from '@kaambahi/domain/dateFormats';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '../useSession';

export function useClosedMonths() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const organisation = useOrganisation();
  const isClosed = date => isDateClosed(organisation, date);

  return {
    isClosed,

    /** Adds to `message` that undoing something of a closed `date` is a reversal. */
    addReversalNote: (message, date) =>
      isClosed(date)
        ? t('monthEnd.closed.reversal', {message, month: formatMonth(date)})
        : message,

    alertUncancellable: ({type, date}) =>
      dialogs.alert({
        title: t('monthEnd.closed.title', {month: formatMonth(date)}),
        message: t(`monthEnd.closed.${type}`),
      }),
  };
}
