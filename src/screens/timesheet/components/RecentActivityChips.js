import {getActivityName} from '@kaambahi/domain/time/entries';
import _ from 'lodash';
import {memo, useDeferredValue} from 'react';
import {View} from 'react-native';
import {AppText, FilterChips} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useRecentActivities} from '~hooks/time/useRecentActivities';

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
          label: getActivityName(value),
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
