import {STATE_NAMES} from '@kaambahi/domain/gst/states';
import {SHARED_NUMBER_READINGS} from '@kaambahi/domain/imports/meanings';
import _ from 'lodash';
import {Card, SelectControl} from '~components';
import {useTranslation} from '~context/TranslationContext';
import {useOrganisation} from '~hooks/useSession';

const STATE_OPTIONS = _.sortBy(
  _.map(STATE_NAMES, (label, value) => ({value, label})),
  'label',
);

/** Offers a value for the rows that were refused for lack of one. */
export const DefaultControls = ({steps: {report, options, showPreview}}) => {
  const {t} = useTranslation();
  const {taxRates} = useOrganisation();
  const choices = {
    defaultStateCode: STATE_OPTIONS,
    defaultGstRate: taxRates.map(value => ({value, label: `${value}%`})),
    sharedNumbers: SHARED_NUMBER_READINGS.map(value => ({
      value,
      label: t(`imports.defaults.sharedNumbers.${value}`),
      description: t(`imports.defaults.sharedNumbers.${value}About`),
    })),
  };

  return Object.keys(choices)
    .filter(name => options[name] || report.missingDefaults.includes(name))
    .map(name => (
      <Card key={name}>
        <SelectControl
          label={t(`imports.defaults.${name}.label`)}
          hint={options[name] ? undefined : t(`imports.defaults.${name}.hint`)}
          options={choices[name]}
          value={options[name] ?? null}
          onChange={value => showPreview({[name]: value})}
          isClearable
        />
      </Card>
    ));
};
