import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {memo, useState} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {IconButton} from '../buttons/IconButton';
import {AppText} from '../content/AppText';
import {ControlFrame} from './ControlFrame';
import {KEYBOARD_PRESETS} from './keyboardPresets';
import {TextBox} from './TextBox';

const renderAffix = text =>
  text && (
    <AppText variant="input" color="textSecondary">
      {text}
    </AppText>
  );

export const TextControl = memo(
  ({
    label,
    isOptional,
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
        hint={hint}
        error={error}
        containerRef={containerRef}>
        <TextBox
          aria-label={label}
          accessibilityHint={error ?? hint}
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
