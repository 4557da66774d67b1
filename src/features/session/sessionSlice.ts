import type {User} from '@patli/domain/api';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type SessionState = {
  /** Whose data the phone holds. It outlives an expired session, as the cart does. */
  account: User | null;
  isExpired: boolean;
};

const initialState: SessionState = {account: null, isExpired: false};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** Another account's sign-in comes after a `signedOut`, so it too starts from a guest. */
    signedIn: (_, {payload}: PayloadAction<{user: User; wasGuest: boolean}>) => ({
      account: payload.user,
      isExpired: false,
    }),
    userUpdated: (state, {payload}: PayloadAction<Partial<User>>) => {
      if (state.account) Object.assign(state.account, payload);
    },
    sessionExpired: state => {
      state.isExpired = true;
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectUser: ({account, isExpired}) => (isExpired ? null : account),
    selectAccountId: ({account}) => account?.id ?? null,
  },
});

export const {signedIn, userUpdated, sessionExpired, signedOut} = sessionSlice.actions;
export const {selectUser, selectAccountId} = sessionSlice.selectors;
