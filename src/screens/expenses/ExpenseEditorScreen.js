import {Page} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useExpense} from '~hooks/expenses/useExpenses';
import {useProject} from '~hooks/projects/useProjects';
import {ExpenseForm} from './components/ExpenseForm';

/** Params: `{projectId, id?}`. */
export const ExpenseEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId, id} = route.params;
  const {project, request: projectRequest} = useProject(projectId);
  const {expense, request} = useExpense(id);
  const title = t(id ? 'expenses.edit' : 'expenses.new');

  return project && request.hasData ? (
    <ExpenseForm title={title} project={project} expense={expense} />
  ) : (
    <Page
      isCompact
      title={title}
      request={project ? request : projectRequest}
    />
  );
};
