import {isZeroRatedClient} from '@kaambahi/domain/clients';
import {isForeign} from '@kaambahi/domain/currencies';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {CollapsibleFields, SwitchField, TextField} from '~components';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';
import {LocationFields} from './LocationFields';

const LOCATION_FIELD_NAMES = ['gstCategory', 'country', 'currency'];
const TERMS_FIELD_NAMES = ['tdsRate', 'termsDays', 'poRequired', 'ccEmails'];

const hasOptions = values =>
  isZeroRatedClient(values) || TERMS_FIELD_NAMES.some(name => values[name]);

/** The fields that most clients do not need. They start collapsed unless one is set. */
export const ClientOptionFields = () => {
  const {t} = useTranslation();
  const {termsDays} = useOrganisation();
  const startsExpanded = useFormSelector(form => hasOptions(form.values));
  const isInRupees = useFormSelector(form => !isForeign(form.values));

  return (
    <CollapsibleFields
      icon={SlidersHorizontal}
      title={t('clients.sections.options')}
      subtitle={t('clients.hints.options')}
      fieldNames={[...LOCATION_FIELD_NAMES, ...TERMS_FIELD_NAMES]}
      startsExpanded={startsExpanded}>
      <LocationFields />
      {isInRupees && (
        <TextField
          isOptional
          name="tdsRate"
          preset="decimal"
          suffix="%"
          label={t('clients.fields.tdsRate')}
          hint={t('clients.hints.tdsRate')}
        />
      )}
      <TextField
        isOptional
        name="termsDays"
        preset="integer"
        suffix={t('organisation.days')}
        label={t('clients.fields.termsDays')}
        hint={t('clients.hints.termsDays', {termsDays})}
      />
      <SwitchField
        name="poRequired"
        label={t('clients.fields.poRequired')}
        hint={t('clients.hints.poRequired')}
      />
      <TextField
        isOptional
        name="ccEmails"
        label={t('clients.fields.ccEmails')}
        hint={t('clients.hints.ccEmails')}
        preset="emailList"
      />
    </CollapsibleFields>
  );
};
