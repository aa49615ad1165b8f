import {formatDuration} from '@kaambahi/domain/time/durations';
import {View} from 'react-native';
import {Amount, AppText} from '~components';
import {useTranslation} from '~context/TranslationContext';

export const UnbilledFigure = ({unbilled: {value, minutes}}) => {
  const {t} = useTranslation();

  return (
    <View accessible>
      <Amount value={value} variant="display" align="left" />
      <AppText variant="caption" color="textSecondary">
        {t('timeBilling.ready.basis', {duration: formatDuration(minutes)})}
      </AppText>
    </View>
  );
};
