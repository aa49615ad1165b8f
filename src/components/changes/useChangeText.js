import _ from 'lodash';
import {useTranslation} from '~context/TranslationContext';
import {useReferenceName} from '~hooks/forms/useReferenceName';
import {useMemberName} from '~hooks/members/useMembers';
import {formatFieldValue, formatLine} from './fieldFormats';

function useValueText({kind, path, currency}, value) {
  const {t} = useTranslation();
  const getMemberName = useMemberName();
  const name = kind === 'field' ? _.last(path) : kind;
  const referenceName = useReferenceName(name, value);

  if (referenceName) {
    return referenceName;
  }
  if (_.isNil(value) || _.isEqual(value, [])) {
    return t(kind === 'line' ? 'changes.removed' : 'changes.blank');
  }
  switch (name) {
    case 'line':
      return formatLine(value, t, currency);
    case 'lineOrder':
      return _.map(value, 'description').join('\n');
    case 'memberIds':
      return value.map(getMemberName).sort().join(', ');
    default:
      // A member's rate has that member's id as its name.
      return formatFieldValue(
        path[0] === 'memberRates' ? path[0] : name,
        value,
        t,
        currency,
      );
  }
}

/** Returns the `label` of a change from `mergeEdits`, and the text of its values `mine` and `theirs`. */
export function useChangeText(change) {
  const {t} = useTranslation();
  const getMemberName = useMemberName();
  const {kind, path} = change;

  function getLabel() {
    if (kind !== 'field') {
      const isAddition = !change.mine && !change.isConflict;
      return t(`changes.kinds.${isAddition ? 'newLine' : kind}`);
    }
    if (path[0] === 'lutNumbers') {
      return t('changes.fields.lutNumbers', {year: path[1]});
    }
    return path[0] === 'memberRates'
      ? t('changes.fields.memberRates', {name: getMemberName(path[1])})
      : t(`changes.fields.${_.last(path)}`);
  }

  return {
    label: getLabel(),
    mine: useValueText(change, change.mine),
    theirs: useValueText(change, change.theirs),
  };
}
