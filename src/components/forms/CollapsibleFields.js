import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormSelector} from '~context/FormContext';
import {sizes, spacing} from '~theme';
import {Touchable} from '../buttons/Touchable';
import {AppText} from '../content/AppText';
import {Card} from '../content/Card';
import {Icon} from '../content/Icon';
import {IconBadge} from '../content/IconBadge';

/** A card that expands on a tap, or when one of `fieldNames` has an error. */
export const CollapsibleFields = ({
  icon,
  title,
  subtitle,
  fieldNames,
  startsExpanded = false,
  children,
}) => {
  const hasError = useFormSelector(({errors}) =>
    fieldNames.some(name => errors[name]),
  );
  const [isExpanded, setIsExpanded] = useState(startsExpanded);

  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.heading}
        onPress={() => setIsExpanded(!isExpanded)}>
        <IconBadge icon={icon} />
        <View style={styles.titles}>
          <AppText variant="bodyMedium">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  titles: {flex: 1},
});
