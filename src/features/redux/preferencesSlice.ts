import type {Language} from '@patli/domain';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type PreferencesState = {
  /** Null follows the phone. */
  language: Language | null;
};

const initialState: PreferencesState = {language: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen: (state, {payload}: PayloadAction<Language>) => {
      state.language = payload;
    },
  },
});

export const {languageChosen} = preferencesSlice.actions;
