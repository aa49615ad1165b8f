import {formatCompactDuration} from '@kaambahi/domain/time/durations';
import {getActivityName} from '@kaambahi/domain/time/entries';
import {formatDay, formatWeekday} from '@kaambahi/domain/time/formats';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useEffect, useRef} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {AppText, Button, IconButton, TextBox, TextButton} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {isTextLarge, sizes, spacing} from '~theme';

const MAX_TEXT_LENGTH = 10;

// The grid's own day totals scroll away while the keyboard is open.
function useHint({cell, text, dayMinutes}) {
  const {t} = useTranslation();
  return text === '' && cell.minutes > 0
    ? t('timesheet.editor.clearHint')
    : t('timesheet.editor.dayTotal', {
        duration: formatCompactDuration(dayMinutes),
      });
}

/**
 * The one text field of the grid, which stands above the keyboard. Cells take no
 * focus, so moving between them cannot close the keyboard.
 */
export const CellBar = ({editor, onOpenEntry}) => {
  const {cell, text, setText, finishEditing} = editor;
  const {activity, rowKey, date, minutes} = cell;
  const {t} = useTranslation();
  const hint = useHint(editor);
  const inputRef = useRef(null);

  // A screen reader or a hardware keyboard moves the focus to the button that it presses.
  useEffect(() => {
    inputRef.current.focus();
  }, [rowKey, date, text]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', finishEditing);
    return () => subscription.remove();
  }, [finishEditing]);

  async function openDetails() {
    const {entry, error} = await finishEditing();
    setText('');
    onOpenEntry((error ? cell.entries[0] : entry) ?? {...activity, date});
  }

  return (
    <>
      <View style={styles.actions}>
        <TextButton
          label={t('timesheet.editor.fill')}
          isDisabled={!editor.canFill}
          onPress={editor.fillWeekdays}
        />
        <TextButton
          label={t('timesheet.editor.details')}
          onPress={openDetails}
        />
        <TextButton
          label={t('common.done')}
          onPress={finishEditing}
          style={styles.done}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.box}>
          <TextBox
            ref={inputRef}
            autoFocus
            aria-label={t('timesheet.editor.label', {
              title: getActivityName(activity),
              day: formatDay(date),
            })}
            inputMode="decimal"
            // iOS number pads have no return key, and naming one adds a toolbar that repeats the Next button.
            enterKeyHint={Platform.OS === 'ios' ? undefined : 'next'}
            submitBehavior="submit"
            maxLength={MAX_TEXT_LENGTH}
            // The saved time is only a placeholder, so typing replaces it.
            placeholder={formatCompactDuration(minutes)}
            leading={<AppText variant="strong">{formatWeekday(date)}</AppText>}
            trailing={
              !isTextLarge() && (
                <AppText variant="caption" color="textSecondary">
                  {hint}
                </AppText>
              )
            }
            value={text}
            onChange={setText}
            onSubmitEditing={editor.selectNext}
          />
        </View>
        <Button
          variant="secondary"
          label=":"
          aria-label={t('timesheet.editor.colon')}
          isDisabled={!/^\d*$/.test(text)}
          onPress={() => setText(`${text}:`)}
          style={styles.colon}
        />
        <IconButton
          isMain
          isRepeatable
          icon={ArrowRight}
          label={t('timesheet.editor.next')}
          onPress={editor.selectNext}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  // The touch targets overhang, to leave the grid more room above the keyboard.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  done: {marginLeft: 'auto'},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  box: {flex: 1},
  colon: {minWidth: sizes.touchTarget},
});
