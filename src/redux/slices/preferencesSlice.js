import {createSlice} from '@reduxjs/toolkit';

export const APPEARANCES = ['system', 'light', 'dark'];

/** Settings of this device, which outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {appearance: 'system', isSetupHidden: false},
  reducers: {
    appearanceChanged(state, {payload: appearance}) {
      state.appearance = appearance;
    },
    setupHidden(state) {
      state.isSetupHidden = true;
    },
  },
  selectors: {
    selectAppearance: state => state.appearance,
    selectIsSetupHidden: state => state.isSetupHidden,
  },
});

export const {appearanceChanged, setupHidden} = preferencesSlice.actions;
export const {selectAppearance, selectIsSetupHidden} =
  preferencesSlice.selectors;
