import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from '~context/TranslationContext';
import {useLocalValue} from '~hooks/forms/useLocalValue';
import {IconButton} from '../buttons/IconButton';
import {Icon} from '../content/Icon';
import {isPlaceholderTooWide} from '../controls/isPlaceholderTooWide';
import {TextBox} from '../controls/TextBox';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 100;

/** Calls `onChange` once typing has paused for `debounceMs`. */
export const SearchBox = ({
  value = '',
  onChange,
  placeholder,
  autoFocus,
  debounceMs = DEBOUNCE_MS,
}) => {
  const {t} = useTranslation();
  const [text, setText] = useLocalValue(value);
  const emitChange = useEffectEvent(onChange);
  const label = placeholder ?? t('common.search');

  useEffect(() => {
    if (text === value) {
      return;
    }
    const timeout = setTimeout(() => emitChange(text), text ? debounceMs : 0);
    return () => clearTimeout(timeout);
  }, [debounceMs, text, value]);

  return (
    <TextBox
      isQuiet
      role="searchbox"
      aria-label={label}
      placeholder={isPlaceholderTooWide(label) ? t('common.search') : label}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={text}
      onChange={setText}
      leading={<Icon icon={Search} />}
      button={
        text !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            color="textSecondary"
            onPress={() => setText('')}
          />
        )
      }
    />
  );
};
