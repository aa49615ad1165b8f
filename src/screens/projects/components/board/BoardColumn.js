import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Deferred} from '~components';
import {useTheme} from '~context/ThemeContext';
import {useTranslation} from '~context/TranslationContext';
import {useStableValue} from '~hooks/data/useStableValue';
import {radii} from '~theme';
import {ColumnCards} from './ColumnCards';

export const BoardColumn = memo(props => {
  const {status, layout, isVisible} = props;
  const {t} = useTranslation();
  const {colors} = useTheme();
  // A change in another column regroups every column's tasks.
  const tasks = useStableValue(props.tasks);

  return (
    <View
      role="group"
      aria-label={t(`tasks.statuses.${status}`)}
      style={[
        styles.column,
        {width: layout.columnWidth, backgroundColor: colors.track},
      ]}>
      <Deferred isEnabled={!isVisible}>
        <ColumnCards {...props} tasks={tasks} />
      </Deferred>
    </View>
  );
});

const styles = StyleSheet.create({
  column: {borderRadius: radii.header, overflow: 'hidden'},
});
