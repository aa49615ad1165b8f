import {formatRupees} from '@kaambahi/domain/money';
import {AppText} from './AppText';

export const Amount = ({value, ...textProps}) => (
  <AppText
    variant="strong"
    align="right"
    numberOfLines={1}
    adjustsFontSizeToFit
    {...textProps}>
    {formatRupees(value)}
  </AppText>
);
