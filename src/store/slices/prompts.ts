import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Prompt } from '../../domain/prompts/promptRules';

interface PromptsState {
  /** The only prompt of the current app open. Null until an open has been counted. */
  allowedPrompt: Prompt | null;
}

const initialState: PromptsState = { allowedPrompt: null };

export const promptsSlice = createSlice({
  name: 'prompts',
  initialState,
  reducers: {
    setAllowedPrompt(prompts, action: PayloadAction<Prompt>) {
      prompts.allowedPrompt = action.payload;
    },
  },
});

export const { setAllowedPrompt } = promptsSlice.actions;
