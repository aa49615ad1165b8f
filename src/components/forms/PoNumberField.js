import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useFormSelector} from '~context/FormContext';
import {useTranslation} from '~context/TranslationContext';
import {spacing} from '~theme';
import {TextButton} from '../buttons/TextButton';
import {TextField} from './fields';

/** The form's `poNumber`. Until it has a value or `isRequired`, it is a button, or nothing without `isOffered`. */
export const PoNumberField = ({isOffered, isRequired, hint}) => {
  const {t} = useTranslation();
  const hasValueOrError = useFormSelector(({values, errors}) =>
    Boolean(values.poNumber || errors.poNumber),
  );
  const [isOpen, setIsOpen] = useState(false);
  const openField = () => setIsOpen(true);

  return isOpen || isRequired || hasValueOrError ? (
    <TextField
      name="poNumber"
      preset="verbatim"
      label={t('contracts.po.label')}
      hint={hint}
      isOptional={!isRequired}
      autoFocus={isOpen}
      onChange={openField}
    />
  ) : (
    isOffered && (
      <TextButton
        icon={Plus}
        label={t('contracts.po.add')}
        onPress={openField}
        style={styles.button}
      />
    )
  );
};

const styles = StyleSheet.create({
  // The touch target overhangs the gaps around it.
  button: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
});
