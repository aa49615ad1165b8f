import {createSlice} from '@reduxjs/toolkit';

const initialState = {
  isSignedIn: false,
  hasExpired: false,
  member: null,
  organisation: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** `member` and `organisation` are both null before setup. */
    sessionReceived: (state, {payload: {member, organisation}}) => ({
      ...initialState,
      isSignedIn: true,
      member,
      organisation,
    }),
    organisationReceived(state, {payload: organisation}) {
      state.organisation = organisation;
    },
    sessionExpired: () => ({...initialState, hasExpired: true}),
    signedOut: () => initialState,
  },
  selectors: {
    selectSession: state => state,
    selectMember: state => state.member,
    selectOrganisation: state => state.organisation,
  },
});

export const {
  sessionReceived,
  organisationReceived,
  sessionExpired,
  signedOut,
} = sessionSlice.actions;
export const {selectSession, selectMember, selectOrganisation} =
  sessionSlice.selectors;
