const VERBATIM = {autoCapitalize: 'none', autoCorrect: false};

/** TextInput props for each kind of value. */
export const KEYBOARD_PRESETS = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  verbatim: VERBATIM,
  uppercase: {autoCapitalize: 'characters', autoCorrect: false},
  email: {...VERBATIM, inputMode: 'email', autoComplete: 'email'},
  emailList: {...VERBATIM, inputMode: 'email', autoComplete: 'off'},
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  decimal: {inputMode: 'decimal'},
  integer: {inputMode: 'numeric'},
  code: {inputMode: 'numeric', autoComplete: 'one-time-code'},
  password: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'new-password',
  },
  multiline: {multiline: true},
};
