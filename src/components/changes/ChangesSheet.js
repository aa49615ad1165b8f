import _ from 'lodash';
import {useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {AppText} from '../content/AppText';
import {BottomSheet} from '../overlays/BottomSheet';
import {ConflictChoice} from './ConflictChoice';
import {KeptChange} from './KeptChange';

/**
 * Shows the `changes` of `mergeEdits`, and asks about each conflict. Resolves with
 * `{choices, isSaving}`, or with null when it is closed.
 */
export const ChangesSheet = ({changes, canSave, onResolve}) => {
  const {t} = useTranslation();
  const [choices, setChoices] = useState({});
  const [conflicts, keptChanges] = _.partition(changes, 'isConflict');
  const isUndecided = conflicts.some(({key}) => !choices[key]);

  return (
    <BottomSheet
      title={t('changes.title')}
      onClose={() => onResolve(null)}
      footer={
        <ButtonRow>
          <Button
            variant={canSave ? 'secondary' : 'main'}
            label={t('changes.review')}
            isDisabled={isUndecided}
            onPress={() => onResolve({choices, isSaving: false})}
          />
          {canSave && (
            <Button
              variant="main"
              label={t('common.save')}
              isDisabled={isUndecided}
              onPress={() => onResolve({choices, isSaving: true})}
            />
          )}
        </ButtonRow>
      }>
      {conflicts.length > 0 && (
        <AppText color="textSecondary">
          {t('changes.conflicts', {count: conflicts.length})}
        </AppText>
      )}
      {conflicts.map(change => (
        <ConflictChoice
          key={change.key}
          change={change}
          chosenSide={choices[change.key]}
          onChoose={side => setChoices({...choices, [change.key]: side})}
        />
      ))}
      {keptChanges.length > 0 && (
        <AppText color="textSecondary">
          {t('changes.kept', {count: keptChanges.length})}
        </AppText>
      )}
      {keptChanges.map(change => (
        <KeptChange key={change.key} change={change} />
      ))}
    </BottomSheet>
  );
};
