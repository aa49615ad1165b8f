import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from '~context/TranslationContext';
import {TextButton} from '../buttons/TextButton';
import {TextControl} from '../controls/TextControl';
import {ConfirmDialog} from './ConfirmDialog';

/** Resolves with the text, with '' from the `skipLabel` button, or with null on cancel. */
export const PromptDialog = ({
  label,
  hint,
  placeholder,
  preset,
  maxLength,
  initialValue = '',
  isRequired,
  getError,
  skipLabel,
  onResolve,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isMissing = isRequired && text.trim() === '';
  const error = isMissing ? t('common.form.required') : getError?.(text);

  function resolvePrompt(isConfirmed) {
    if (!isConfirmed) {
      onResolve(null);
    } else if (error) {
      setHasSubmitted(true);
    } else {
      onResolve(text.trim());
    }
  }

  return (
    <ConfirmDialog {...dialogProps} onResolve={resolvePrompt}>
      <TextControl
        autoFocus
        label={label}
        hint={hint}
        placeholder={placeholder}
        preset={preset}
        maxLength={maxLength}
        value={text}
        error={hasSubmitted ? error : undefined}
        onChange={setText}
        onSubmitEditing={() => resolvePrompt(true)}
      />
      {skipLabel && (
        <TextButton
          label={skipLabel}
          onPress={() => onResolve('')}
          style={styles.skip}
        />
      )}
    </ConfirmDialog>
  );
};

const styles = StyleSheet.create({
  skip: {alignSelf: 'flex-start'},
});
