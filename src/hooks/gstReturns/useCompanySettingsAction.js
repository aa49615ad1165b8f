import {isAdmin} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from '~context/TranslationContext';
import {useCurrentMember} from '~hooks/useSession';

/** Returns the action that opens the organisation's GSTIN, or null if the member may not change it. */
export function useCompanySettingsAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const member = useCurrentMember();

  return isAdmin(member)
    ? {
        label: t('gstReturns.editCompany'),
        onPress: () => navigation.navigate('CompanySettings'),
      }
    : null;
}
