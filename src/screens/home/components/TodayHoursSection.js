import Clock from 'lucide-react-native/icons/clock';
import {useTranslation} from 'react-i18next';
import {EmptyState, Section} from '~components';

export const TodayHoursSection = () => {
  const {t} = useTranslation();

  return (
    <Section isList title={t('home.hours.title')}>
      <EmptyState isCompact icon={Clock} message={t('home.hours.empty')} />
    </Section>
  );
};
