import {formatMoney} from '@kaambahi/domain/money';
import {AppText} from './AppText';

export const Amount = ({value, currency, ...textProps}) => (
  <AppText
    variant="strong"
    align="right"
    numberOfLines={1}
    adjustsFontSizeToFit
    {...textProps}>
    {formatMoney(value, currency)}
  </AppText>
);
