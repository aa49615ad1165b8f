import {createSlice} from '@reduxjs/toolkit';

export const APPEARANCES = ['system', 'light', 'dark'];

/** Settings of this device, which outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {appearance: 'system'},
  reducers: {
    appearanceChanged(state, {payload: appearance}) {
      state.appearance = appearance;
    },
  },
  selectors: {selectAppearance: state => state.appearance},
});

export const {appearanceChanged} = preferencesSlice.actions;
export const {selectAppearance} = preferencesSlice.selectors;
