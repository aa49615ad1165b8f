import {hasFinanceRole} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import {BottomSheet, EmptyState, RequestState} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useProjectList} from '~hooks/projects/useProjects';
import {useCurrentMember} from '~hooks/useSession';

export const NoProjectSheet = ({onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCreate = hasFinanceRole(useCurrentMember());
  // Refreshes the cache, which may lack a project that was just created.
  const {request} = useProjectList({open: true});
  const createAction = {
    label: t('projects.new'),
    onPress() {
      onClose();
      navigation.navigate('ProjectEditor');
    },
  };

  return (
    <BottomSheet title={t('time.log')} onClose={onClose}>
      {request.hasData ? (
        <EmptyState
          isCompact
          icon={FolderKanban}
          message={t(
            canCreate ? 'time.noProject.create' : 'time.noProject.askManager',
          )}
          action={canCreate && createAction}
        />
      ) : (
        <RequestState request={request} />
      )}
    </BottomSheet>
  );
};
