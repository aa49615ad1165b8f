import {useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {TextControl} from '../controls/TextControl';
import {ConfirmDialog} from './ConfirmDialog';

export const PromptDialog = ({
  label,
  placeholder,
  preset,
  maxLength,
  initialValue = '',
  isRequired,
  onResolve,
  ...dialogProps
}) => {
  const {t} = useTranslation();
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isMissing = isRequired && text.trim() === '';

  function resolvePrompt(isConfirmed) {
    if (!isConfirmed) {
      onResolve(null);
    } else if (isMissing) {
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
        placeholder={placeholder}
        preset={preset}
        maxLength={maxLength}
        value={text}
        error={
          hasSubmitted && isMissing ? t('common.form.required') : undefined
        }
        onChange={setText}
        onSubmitEditing={() => resolvePrompt(true)}
      />
    </ConfirmDialog>
  );
};
