import {
  expandMonths,
  hasMonthToken,
  MONTH_TOKENS,
} from '@kaambahi/domain/recurring/monthTokens';
import _ from 'lodash';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import {ActionChips, AppText} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';

/** Adds a month token to the description of the template's line at `path`. */
export const MonthChips = ({path, runDate}) => {
  const {t} = useTranslation();
  const line = useFormSelector(({values}) => _.get(values, path));
  const setValue = useFormSelector(form => form.setValue);
  const [{description}] = expandMonths([line], runDate);

  const addToken = token =>
    setValue(
      `${path}.description`,
      _.compact([line.description.trimEnd(), token]).join(' '),
    );

  return (
    <View>
      <ActionChips
        actions={MONTH_TOKENS.map(({name, token}) => ({
          label: t(`recurring.monthTokens.${name}`),
          icon: Plus,
          onPress: () => addToken(token),
        }))}
      />
      {hasMonthToken(line) && (
        <AppText variant="caption" color="textSecondary">
          {t('recurring.monthTokens.example', {description})}
        </AppText>
      )}
    </View>
  );
};
