import {formatWeek} from '@kaambahi/domain/time/formats';
import _ from 'lodash';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet} from 'react-native';
import {EmptyState, Icon, RecordList, Touchable} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {sizes} from '~theme';
import {WeekRow} from './WeekRow';

const WeekCheckbox = ({week, isChecked, onPress}) => {
  const {t} = useTranslation();

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('approvals.select', {
        name: week.memberName,
        week: formatWeek(week.startDate),
      })}
      onPress={onPress}
      style={styles.checkbox}>
      <Icon
        icon={isChecked ? SquareCheck : Square}
        size={sizes.iconLarge}
        color={isChecked ? 'primary' : 'outline'}
      />
    </Touchable>
  );
};

export const WaitingWeeks = ({list, selectedIds, onSelect}) => {
  const {t} = useTranslation();

  return (
    <RecordList
      list={list}
      renderRow={week => (
        <WeekRow
          week={week}
          trailing={
            <WeekCheckbox
              week={week}
              isChecked={selectedIds.includes(week.id)}
              onPress={() => onSelect(_.xor(selectedIds, [week.id]))}
            />
          }
        />
      )}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          message={t('approvals.empty.waiting')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.row,
  },
});
