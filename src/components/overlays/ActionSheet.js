import {ScrollView, StyleSheet} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {BottomSheet} from './BottomSheet';
import {MenuRow} from './MenuRow';

export const ActionSheet = ({title, message, actions, onResolve}) => {
  const {t} = useTranslation();

  return (
    <BottomSheet
      title={title ?? t('common.moreActions')}
      subtitle={message}
      isScrollable={false}
      onClose={() => onResolve(null)}>
      <ScrollView contentContainerStyle={styles.actions}>
        {actions.filter(Boolean).map(action => (
          <MenuRow
            key={action.label}
            entry={action}
            onPress={() => onResolve(action)}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  actions: {paddingBottom: spacing.md},
});
