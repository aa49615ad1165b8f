import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo, useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {IconButton} from '../buttons/IconButton';
import {AppText} from '../content/AppText';
import {ControlFrame} from './ControlFrame';
import {isPlaceholderTooWide} from './isPlaceholderTooWide';
import {KEYBOARD_PRESETS} from './keyboardPresets';
import {TextBox} from './TextBox';

const renderAffix = text =>
  text && (
    <AppText variant="input" color="textSecondary">
      {text}
    </AppText>
  );

/** A `placeholder` that would be clipped is shown as the hint instead, unless there is a `hint`. */
export const TextControl = memo(
  ({
    label,
    isOptional,
    placeholder,
    hint,
    error,
    containerRef,
    preset = 'text',
    prefix,
    suffix,
    ...inputProps
  }) => {
    const {t} = useTranslation();
    const [isRevealed, setIsRevealed] = useState(false);
    const {secureTextEntry: isSecret, ...keyboardProps} =
      KEYBOARD_PRESETS[preset];
    const hidesPlaceholder =
      Boolean(placeholder) && isPlaceholderTooWide(placeholder);
    const shownHint = hidesPlaceholder && !hint ? placeholder : hint;

    const revealButton = isSecret && (
      <IconButton
        icon={isRevealed ? EyeOff : Eye}
        label={t(
          isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword',
        )}
        color="textSecondary"
        onPress={() => setIsRevealed(!isRevealed)}
      />
    );

    return (
      <ControlFrame
        label={label}
        isOptional={isOptional}
        hint={shownHint}
        error={error}
        containerRef={containerRef}>
        <TextBox
          aria-label={label}
          accessibilityHint={error ?? shownHint}
          placeholder={hidesPlaceholder ? undefined : placeholder}
          isInvalid={Boolean(error)}
          secureTextEntry={isSecret && !isRevealed}
          leading={renderAffix(prefix)}
          trailing={renderAffix(suffix)}
          button={revealButton}
          {...keyboardProps}
          {...inputProps}
        />
      </ControlFrame>
    );
  },
);
