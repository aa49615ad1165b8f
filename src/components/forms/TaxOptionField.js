import {
  getLutYear,
  isReverseCharge,
  lacksLut,
  ZERO_RATED_OPTIONS,
} from '@kaambahi/domain/gst/supply';
import {isAdmin} from '@kaambahi/domain/roles';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from '~context/TranslationContext';
import {useFormField} from '~hooks/forms/useFormField';
import {useSession} from '~hooks/useSession';
import {Notice} from '../content/Notice';
import {SelectControl} from '../controls/SelectControl';

/** Says that `supply`, which is `{taxOption, date}`, has no LUT, and leads an admin to Settings. */
export const MissingLutNotice = ({supply}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {member, organisation} = useSession();
  const year = getLutYear(supply.date);

  return lacksLut(supply, organisation) ? (
    <Notice
      tone="warning"
      message={t('supplies.lut.missing', {year, context: member.role})}
      action={
        isAdmin(member) && {
          label: t('supplies.lut.add'),
          onPress: () => navigation.navigate('ExportSettings', {year}),
        }
      }
    />
  ) : null;
};

/** States the kind of supply, and lets the user change its `taxOption`. An ordinary supply shows nothing. */
export const TaxOptionField = ({name, supplyType, taxOption, date}) => {
  const {t} = useTranslation();
  // Its only error is a missing LUT, which the notice explains.
  const {onChange, containerRef} = useFormField(name);

  if (isReverseCharge({taxOption})) {
    return (
      <Notice
        message={t('supplies.options.reverse_charge.name')}
        action={{
          label: t('supplies.reverseCharge.undo'),
          onPress: () => onChange(null),
        }}
      />
    );
  }
  return taxOption ? (
    <>
      <SelectControl
        label={t('supplies.gst')}
        hint={t(`supplies.options.${taxOption}.description`)}
        value={taxOption}
        options={ZERO_RATED_OPTIONS.map(value => ({
          value,
          label: t(`supplies.options.${value}.name`, {context: supplyType}),
          description: t(`supplies.options.${value}.description`),
        }))}
        containerRef={containerRef}
        onChange={onChange}
      />
      <MissingLutNotice supply={{taxOption, date}} />
    </>
  ) : null;
};
