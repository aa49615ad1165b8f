import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Section} from '~components';
import {useWeekList} from '~hooks/time/useWeeks';
import {WeekRow} from './WeekRow';

const VISIBLE_WEEK_COUNT = 3;

/** The weeks that wait for the member's approval, if any. */
export const ApprovalsSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {records} = useWeekList({canApprove: true});

  return records.length === 0 ? null : (
    <Section
      isList
      title={t('approvals.homeTitle')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Approvals'),
      }}>
      {records.slice(0, VISIBLE_WEEK_COUNT).map(week => (
        <WeekRow key={week.id} week={week} />
      ))}
    </Section>
  );
};
