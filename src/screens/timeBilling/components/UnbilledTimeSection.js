import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Section} from '~components';
import {useUnbilledTime} from '~hooks/timeBilling/useTimeBilling';
import {spacing} from '~theme';
import {UnbilledFigure} from './UnbilledFigure';
import {UnbilledProjectRow} from './UnbilledProjectRow';

const MAX_ROW_COUNT = 3;

/** The projects with hours to bill, if any. */
export const UnbilledTimeSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {unbilled} = useUnbilledTime();
  const projects = unbilled?.projects ?? [];
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('UnbilledTime'),
  };

  return projects.length === 0 ? null : (
    <Section
      isList
      title={t('timeBilling.ready.title')}
      action={projects.length > MAX_ROW_COUNT && seeAllAction}>
      {projects.length > 1 && (
        <UnbilledFigure
          unbilled={unbilled}
          variant="figure"
          style={styles.figure}
        />
      )}
      {projects.slice(0, MAX_ROW_COUNT).map(project => (
        <UnbilledProjectRow key={project.id} project={project} />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({figure: {padding: spacing.lg}});
