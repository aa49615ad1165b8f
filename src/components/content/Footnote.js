import {AppText} from './AppText';

export const Footnote = ({children}) => (
  <AppText variant="caption" color="textSecondary">
    {children}
  </AppText>
);
