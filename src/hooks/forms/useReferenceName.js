import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useTranslation} from '~context/TranslationContext';
import {clients} from '~redux/slices/clientsSlice';
import {projects} from '~redux/slices/projectsSlice';

const RESOURCES_BY_FIELD = {clientId: clients, projectId: projects};

/**
 * Returns the name of the record that a field refers to, or null for any other field.
 * Unlike `useRecord`, it works in a dialog, which is outside the navigator.
 */
export function useReferenceName(fieldName, id) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const resource = id ? RESOURCES_BY_FIELD[fieldName] : undefined;
  const name = useSelector(state => resource?.selectEntities(state)[id]?.name);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (resource && !name) {
      dispatch(resource.fetchRecord(id)).catch(() => setHasFailed(true));
    }
  }, [dispatch, id, name, resource]);

  if (!resource) {
    return null;
  }
  return name ?? t(hasFailed ? 'common.unavailable' : 'common.loading');
}
