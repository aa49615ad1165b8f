import {useSession} from '~hooks/useSession';
import {DialogProvider} from './DialogProvider';

/** Remounts at sign-in and sign-out, so that no dialog or sheet outlives its session. */
export const SessionDialogProvider = ({children}) => {
  const {isSignedIn} = useSession();

  return <DialogProvider key={String(isSignedIn)}>{children}</DialogProvider>;
};
