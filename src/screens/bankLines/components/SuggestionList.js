import _ from 'lodash';
import {StyleSheet, View} from 'react-native';
import {SectionTitle} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {SuggestionCard} from './SuggestionCard';

export const getSuggestionKey = ({receiptIds, allocations}) =>
  JSON.stringify([receiptIds, allocations]);

export const SuggestionList = ({suggestions, selected, onSelect}) => {
  const {t} = useTranslation();
  const titleKey = _.some(suggestions, 'isCertain')
    ? 'bankLines.match'
    : 'bankLines.question';
  const title = t(titleKey, {count: suggestions.length});

  return (
    <View style={styles.list}>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title} style={styles.list}>
        {suggestions.map(suggestion => (
          <SuggestionCard
            key={getSuggestionKey(suggestion)}
            suggestion={suggestion}
            isSelected={suggestion === selected}
            onPress={() => onSelect(getSuggestionKey(suggestion))}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({list: {gap: spacing.sm}});
