import {AppText} from '~components';

export const Footnote = ({children}) => (
  <AppText variant="caption" color="textSecondary">
    {children}
  </AppText>
);
