import { createSlice } from '@reduxjs/toolkit';

interface SosState {}

const initialState: SosState = {};

export const PERSISTED_SOS_KEYS: (keyof SosState)[] = [];

export const sosSlice = createSlice({ name: 'sos', initialState, reducers: {} });
