import ListChecks from 'lucide-react-native/icons/list-checks';
import {useTranslation} from 'react-i18next';
import {EmptyState, Section} from '~components';

export const MyTasksSection = () => {
  const {t} = useTranslation();

  return (
    <Section isList title={t('home.tasks.title')}>
      <EmptyState isCompact icon={ListChecks} message={t('home.tasks.empty')} />
    </Section>
  );
};
