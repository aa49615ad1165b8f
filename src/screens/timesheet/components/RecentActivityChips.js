import {getActivityName} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';
import {AppText, FilterChips} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecentActivities} from '~hooks/time/useRecentActivities';
import {joinDetails} from './EntryRow';

/** Adds the project to a task whose title is not unique among `activities`. */
export function getChipLabel(activity, activities) {
  const name = getActivityName(activity);
  const isAmbiguous = activities.some(
    other => other !== activity && getActivityName(other) === name,
  );
  return isAmbiguous
    ? joinDetails([activity.taskTitle, activity.projectName])
    : name;
}

const ActivityChips = memo(({activities}) => {
  const {t} = useTranslation();
  const values = useFormSelector(form => form.values);
  const setValues = useFormSelector(form => form.setValues);

  return activities.length === 0 ? null : (
    <View>
      <AppText variant="label">{t('time.recent')}</AppText>
      <FilterChips
        options={activities.map(value => ({
          value,
          label: getChipLabel(value, activities),
        }))}
        value={_.find(activities, _.pick(values, ['projectId', 'taskId']))}
        onChange={({projectId, taskId, billable}) =>
          setValues({...values, projectId, taskId, billable})
        }
      />
    </View>
  );
});

/** Fills in the project and task in one tap. */
export const RecentActivityChips = () => {
  // Deferred, because a save changes them just as their sheet closes.
  const activities = useDeferredValue(useRecentActivities());

  return <ActivityChips activities={activities} />;
};
