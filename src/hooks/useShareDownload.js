import {useDispatch} from 'react-redux';
import {useDevice} from '~context/DeviceContext';

/**
 * Returns a function that downloads a file and opens the share sheet with it.
 * Its arguments go to `downloadFile`, whose thunk resolves to `{name, type, bytes}`.
 */
export function useShareDownload(downloadFile) {
  const dispatch = useDispatch();
  const {files, share} = useDevice();

  return async function shareDownload(...args) {
    const file = await files.writeFile(await dispatch(downloadFile(...args)));
    await share.shareFile(file, {title: file.name});
  };
}
