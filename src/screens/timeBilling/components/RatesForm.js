import {isHourly} from '@kaambahi/domain/projects/billingTypes';
import {projectRatesSchema} from '@kaambahi/domain/schemas/projects';
import {useNavigation} from '@react-navigation/native';
import _ from 'lodash';
import {AmountField, AppText, Card, FormPage, Section} from '~components';
import {useDialogs} from '~context/DialogContext';
import {useTranslation} from '~context/TranslationContext';
import {useMemberName} from '~hooks/members/useMembers';
import {useProjectActions} from '~hooks/projects/useProjects';
import {useRecordForm} from '~hooks/forms/useRecordForm';

export const RatesForm = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const getMemberName = useMemberName();
  const {updateProject} = useProjectActions();
  const form = useRecordForm({
    record: project,
    schema: projectRatesSchema,
    defaultValues: {hourlyRate: '', memberRates: {}},
    updateRecord: updateProject,
    onSaved() {
      dialogs.showToast({message: t('timeBilling.rates.saved')});
      navigation.goBack();
    },
  });
  const memberIds = _.union(
    project.memberIds,
    Object.keys(project.memberRates),
  );

  return (
    <FormPage
      form={form}
      title={t('timeBilling.rates.title')}
      subtitle={project.name}
      submitLabel={t('timeBilling.rates.save')}>
      <Card>
        <AmountField
          name="hourlyRate"
          currency={project.currency}
          label={t('timeBilling.rates.project')}
          hint={t('timeBilling.rates.projectHint', {
            context: project.billingType,
          })}
        />
      </Card>
      {isHourly(project) && (
        <Section title={t('timeBilling.rates.members')}>
          <AppText variant="caption" color="textSecondary">
            {t('timeBilling.rates.membersHint')}
          </AppText>
          {_.sortBy(memberIds, getMemberName).map(memberId => (
            <AmountField
              key={memberId}
              name={`memberRates.${memberId}`}
              currency={project.currency}
              label={getMemberName(memberId)}
              placeholder={t('timeBilling.rates.project')}
            />
          ))}
        </Section>
      )}
    </FormPage>
  );
};
