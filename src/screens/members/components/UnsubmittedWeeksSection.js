import {formatDuration} from '@kaambahi/domain/time/durations';
import {formatWeek} from '@kaambahi/domain/time/formats';
import {hasUnsubmittedTime} from '@kaambahi/domain/time/weeks';
import {useNavigation} from '@react-navigation/native';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useAllWeeks} from '~hooks/time/useWeeks';

/** The weeks that a deactivated member left, for an admin to submit. */
export const UnsubmittedWeeksSection = ({memberId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const weeks = useAllWeeks({memberId}).records.filter(hasUnsubmittedTime);

  return weeks.length === 0 ? null : (
    <Section isList title={t('members.unsubmittedWeeks')}>
      {weeks.map(({id, startDate, minutes}) => (
        <ListRow
          key={id}
          showsChevron
          title={formatWeek(startDate)}
          value={formatDuration(minutes)}
          onPress={() => navigation.navigate('ApprovalWeek', {id})}
        />
      ))}
    </Section>
  );
};
