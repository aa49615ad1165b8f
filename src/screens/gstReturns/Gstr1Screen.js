import FileCheck from 'lucide-react-native/icons/file-check';
import {EmptyState, Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {ReturnPage} from './components/ReturnPage';
import {useCompanySettingsAction} from '~hooks/gstReturns/useCompanySettingsAction';

/** Params: `{month?}`, which is last month by default. */
export const Gstr1Screen = ({route}) => {
  const {t} = useTranslation();
  const {gstin} = useOrganisation();
  const settingsAction = useCompanySettingsAction();

  return gstin ? (
    <ReturnPage gstin={gstin} month={route.params?.month} />
  ) : (
    <Page title={t('gstReturns.title')}>
      <EmptyState
        icon={FileCheck}
        message={t('gstReturns.noGstin')}
        action={settingsAction}
      />
    </Page>
  );
};
