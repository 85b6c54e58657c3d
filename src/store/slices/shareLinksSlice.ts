import { createSlice } from '@reduxjs/toolkit';

interface ShareLinksState {}

const initialState: ShareLinksState = {};

export const PERSISTED_SHARE_LINKS_KEYS: (keyof ShareLinksState)[] = [];

export const shareLinksSlice = createSlice({ name: 'shareLinks', initialState, reducers: {} });
