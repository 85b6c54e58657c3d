import { createSlice } from '@reduxjs/toolkit';

interface PushState {}

const initialState: PushState = {};

export const PERSISTED_PUSH_KEYS: (keyof PushState)[] = [];

export const pushSlice = createSlice({ name: 'push', initialState, reducers: {} });
