import {formatMoney} from '@kaambahi/domain/money';
import {listPersonalRates} from '@kaambahi/domain/timeBilling/charges';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import Pencil from 'lucide-react-native/icons/pencil';
import {DetailRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useActiveMembers, useMemberName} from '~hooks/members/useMembers';
import {useProjectAccess} from '~hooks/projects/useProjectAccess';

export const RatesSection = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const {canManage} = useProjectAccess(project);
  const {id, hourlyRate} = project;
  const memberRates = listPersonalRates(project, useActiveMembers());
  const editAction = {
    label: t('timeBilling.rates.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('ProjectRates', {id}),
  };

  return (
    <Section
      title={t('timeBilling.rates.title')}
      action={canManage && editAction}>
      <DetailRow
        label={t('timeBilling.rates.project')}
        value={
          hourlyRate
            ? formatMoney(hourlyRate, project.currency)
            : t('timeBilling.rates.notSet')
        }
      />
      {_.sortBy(Object.keys(memberRates), getMemberName).map(memberId => (
        <DetailRow
          key={memberId}
          label={getMemberName(memberId)}
          value={formatMoney(memberRates[memberId], project.currency)}
        />
      ))}
    </Section>
  );
};
