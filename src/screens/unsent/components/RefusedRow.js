import {formatInstant} from '@kaambahi/domain/dateFormats';
import {StyleSheet, View} from 'react-native';
import {AppText, Notice, StatusPill} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOperationSummary} from '~hooks/queue/useOperationSummary';
import {useErrorMessage} from '~hooks/useErrorMessage';
import {spacing} from '~theme';
import {RefusedActions} from './RefusedActions';

export const RefusedRow = ({operation, onEdit}) => {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const {label, title, subtitle, typedText} = useOperationSummary(operation);

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <StatusPill label={label} />
        <AppText variant="caption" color="textSecondary">
          {t('unsent.savedAt', {time: formatInstant(operation.queuedAt)})}
        </AppText>
      </View>
      <View>
        {title ? <AppText variant="strong">{title}</AppText> : null}
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {typedText ? <AppText selectable>{typedText}</AppText> : null}
      <Notice tone="warning" message={getErrorMessage(operation.problem)} />
      <RefusedActions operation={operation} onEdit={onEdit} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
