import {View} from 'react-native';
import {Amount, AppText} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {formatReadyQuantity} from '../readyLabels';

export const UnbilledFigure = ({unbilled}) => {
  const {t} = useTranslation();

  return (
    <View accessible>
      <Amount
        value={unbilled.value}
        currency={unbilled.currency}
        variant="display"
        align="left"
      />
      <AppText variant="caption" color="textSecondary">
        {t('timeBilling.ready.basis', {
          quantity: formatReadyQuantity(t, unbilled),
        })}
      </AppText>
    </View>
  );
};
