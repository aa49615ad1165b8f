import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {ListRow, Section} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useSetupSteps} from '~hooks/home/useSetupSteps';

const STEPS = {
  bank: {icon: Landmark, screen: 'BankSettings'},
  import: {icon: FileUp, screen: 'Import'},
  numbering: {icon: Hash, screen: 'Numbering'},
  invite: {icon: UserPlus, screen: 'MemberEditor'},
};

/** An admin's first steps. Each row leaves once its step is taken. */
export const SetupSection = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {stepNames, hideSteps} = useSetupSteps();

  return stepNames.length === 0 ? null : (
    <Section
      isList
      title={t('home.setup.title')}
      action={{label: t('home.setup.hide'), onPress: hideSteps}}>
      {stepNames.map(name => (
        <ListRow
          key={name}
          showsChevron
          icon={STEPS[name].icon}
          iconTone="info"
          title={t(`home.setup.${name}.title`)}
          subtitle={t(`home.setup.${name}.subtitle`)}
          onPress={() => navigation.navigate(STEPS[name].screen)}
        />
      ))}
    </Section>
  );
};
