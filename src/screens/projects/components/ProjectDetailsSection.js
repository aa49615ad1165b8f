import {formatDate} from '@kaambahi/domain/dateFormats';
import {formatMoney} from '@kaambahi/domain/money';
import {billsHours} from '@kaambahi/domain/projects/billingTypes';
import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import {DetailRow, Section, StatusPill} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {PROJECT_STATUS_TONES} from '../projectTones';

export const ProjectDetailsSection = ({project, isEditable}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, status, clientId, endDate, billingType, hourlyRate} = project;
  const editAction = {
    label: t('projects.edit'),
    icon: Pencil,
    onPress: () => navigation.navigate('ProjectEditor', {id}),
  };
  const openClient = () => navigation.navigate('Client', {id: clientId});

  return (
    <Section
      title={t('projects.sections.details')}
      action={isEditable && editAction}>
      <DetailRow
        label={t('projects.fields.status')}
        value={
          <StatusPill
            label={t(`projects.statuses.${status}`)}
            tone={PROJECT_STATUS_TONES[status]}
          />
        }
      />
      <DetailRow
        label={t('projects.fields.startDate')}
        value={formatDate(project.startDate)}
      />
      <DetailRow
        label={t('projects.fields.endDate')}
        value={endDate && formatDate(endDate)}
      />
      <DetailRow
        label={t('projects.fields.billingType')}
        value={
          clientId &&
          billingType &&
          t(`projects.billingTypes.${billingType}.name`)
        }
      />
      {billsHours(project) && (
        <DetailRow
          label={t('projects.fields.hourlyRate', {context: billingType})}
          value={hourlyRate && formatMoney(hourlyRate, project.currency)}
        />
      )}
      <DetailRow label={t('contracts.po.label')} value={project.poNumber} />
      <DetailRow
        label={t('projects.fields.client')}
        value={project.clientName ?? t('projects.internal')}
        onPress={clientId && openClient}
      />
    </Section>
  );
};
