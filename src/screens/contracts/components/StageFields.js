import {
  MAX_STAGE_COUNT,
  sumTypedPercents,
} from '@kaambahi/domain/schemas/stages';
import _ from 'lodash';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppText,
  FieldError,
  IconButton,
  TextButton,
  TextField,
} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';

const MIN_NAME_WIDTH = 130;
const PERCENT_WIDTH = 96;
const LABEL_HEIGHT = 26;

const StageInputs = ({index, onRemove}) => {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const number = index + 1;

  return (
    <View style={styles.stage}>
      <View style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}]}>
        <TextField
          name={`stages.${index}.name`}
          label={t('contracts.stages.name', {number})}
        />
      </View>
      <View style={styles.share}>
        <View style={{width: PERCENT_WIDTH * fontScale}}>
          <TextField
            selectTextOnFocus
            name={`stages.${index}.percent`}
            preset="decimal"
            suffix="%"
            label={t('contracts.stages.percent', {number})}
          />
        </View>
        <View style={{marginTop: LABEL_HEIGHT * fontScale}}>
          <IconButton
            icon={X}
            label={t('contracts.stages.remove', {number})}
            onPress={onRemove}
          />
        </View>
      </View>
    </View>
  );
};

/** Edits the form's `stages`. A new stage starts with the percentage that the others leave. */
export const StageFields = () => {
  const {t} = useTranslation();
  const stages = useFormSelector(form => form.values.stages);
  const setValue = useFormSelector(form => form.setValue);
  const totalPercent = sumTypedPercents(stages);

  function addStage() {
    const remainder = _.round(100 - totalPercent, 2);
    const percent = remainder > 0 ? String(remainder) : '';
    setValue('stages', [...stages, {name: '', percent}]);
  }

  return (
    <>
      {stages.map((stage, index) => (
        <StageInputs
          key={index}
          index={index}
          onRemove={() => setValue('stages', _.without(stages, stage))}
        />
      ))}
      <View style={styles.footer}>
        <TextButton
          icon={Plus}
          label={t('contracts.stages.add')}
          isDisabled={stages.length >= MAX_STAGE_COUNT}
          onPress={addStage}
        />
        {stages.length > 0 && (
          <AppText
            variant="bodyMedium"
            tone={totalPercent === '100' ? 'success' : 'warning'}>
            {t('contracts.stages.total', {percent: totalPercent})}
          </AppText>
        )}
      </View>
      <FieldError name="stages" />
    </>
  );
};

export const buildFirstStages = t => [
  {name: t('contracts.stages.firstName'), percent: '50'},
  {name: t('contracts.stages.lastName'), percent: '50'},
];

const styles = StyleSheet.create({
  stage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  name: {flexGrow: 1},
  share: {flexDirection: 'row'},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
