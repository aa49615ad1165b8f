import {formatMoney} from '@kaambahi/domain/money';
import {
  canFollowInvoice,
  matchesInvoice,
} from '@kaambahi/domain/recurring/following';
import {calculateRuleTotals} from '@kaambahi/domain/recurring/template';
import _ from 'lodash';
import FileText from 'lucide-react-native/icons/file-text';
import Repeat from 'lucide-react-native/icons/repeat';
import {useStore} from 'react-redux';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {recurringRules} from '~redux/slices/recurringRulesSlice';
import {useOrganisation} from '../useSession';

/**
 * Returns a function that asks whether a draft's rule should take its changes. It resolves
 * with the fields to add to the issue, or with null on cancel.
 */
export function useRuleUpdateQuestion() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const store = useStore();
  const organisation = useOrganisation();

  const formatRuns = ({clientName, total, currency}) =>
    t('recurring.follow.runs', {
      clientName,
      total: formatMoney(total, currency),
    });

  return function askAboutRule(draft) {
    const rule = _.find(
      recurringRules.selectEntities(store.getState()),
      candidate =>
        canFollowInvoice(candidate, draft) && !matchesInvoice(candidate, draft),
    );
    if (!rule) {
      return {};
    }
    return dialogs.chooseAction({
      title: t('recurring.follow.title'),
      message: t('recurring.follow.message'),
      actions: [
        {
          value: {updateRecurring: true},
          icon: Repeat,
          label: t('recurring.follow.update'),
          description: formatRuns(draft),
        },
        {
          value: {updateRecurring: false},
          icon: FileText,
          label: t('recurring.follow.keep'),
          description: formatRuns({
            ...rule,
            ...calculateRuleTotals(rule, organisation),
          }),
        },
      ],
    });
  };
}
