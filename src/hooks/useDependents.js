import {DEPENDENT_ACTIONS} from '@kaambahi/domain/dependents';
import {preventNumberBreaks} from '@kaambahi/domain/documents/numbering';
import _ from 'lodash';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {dependentActions} from '~redux/actions/dependentActions';
import {useActions} from './data/useActions';
import {useRecurringRuleActions} from './recurring/useRecurringRules';
import {useErrorMessage} from './useErrorMessage';

const MAX_NAME_COUNT = 3;

/**
 * Returns `loadDependents(action, id)`, for one of DEPENDENT_ACTIONS. Its result has:
 *
 * - `details`, which name the dependents in the action's confirmation.
 * - `confirmIfAny(options)`, for an action that otherwise needs no confirmation.
 * - `offerPause()`, to call after an action that leaves recurring bills running.
 */
export function useDependents() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const {fetchDependents} = useActions(dependentActions);
  const {updateRule} = useRecurringRuleActions();

  function formatNames({records, hasMore}) {
    const names = preventNumberBreaks(
      _.map(records.slice(0, MAX_NAME_COUNT), 'name').join(', '),
    );
    const count = records.length - MAX_NAME_COUNT;
    return count > 0
      ? t(hasMore ? 'dependents.andMany' : 'dependents.andMore', {names, count})
      : names;
  }

  async function offerPause(rules) {
    const count = rules.records.length;
    const isConfirmed = await dialogs.confirm({
      title: t('dependents.pause.title', {count}),
      message: t('dependents.pause.message', {
        count,
        names: formatNames(rules),
      }),
      confirmLabel: t('recurring.pause'),
      cancelLabel: t('dependents.pause.keep'),
    });
    if (!isConfirmed) {
      return;
    }
    // Reported here, because the action's screen may have closed.
    try {
      await Promise.all(
        rules.records.map(({id}) => updateRule(id, {active: false})),
      );
      dialogs.showToast({message: t('recurring.statusChanged.paused')});
    } catch (error) {
      dialogs.showToast({
        message: t('dependents.pause.failed', {reason: getErrorMessage(error)}),
        tone: 'danger',
      });
    }
  }

  return async function loadDependents(action, id) {
    const {resource, kinds} = DEPENDENT_ACTIONS[action];
    const {items} = await fetchDependents(resource, id);
    const groups = items.filter(({kind}) => kinds.includes(kind));
    const details = groups.map(group => ({
      label: t(`dependents.${action}.${group.kind}`),
      text: formatNames(group),
    }));
    const rules = _.find(groups, {kind: 'recurringRules'});
    return {
      details,
      confirmIfAny: options =>
        details.length === 0 || dialogs.confirm({...options, details}),
      offerPause: () => rules && offerPause(rules),
    };
  };
}
