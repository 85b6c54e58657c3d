import { createSlice } from '@reduxjs/toolkit';

interface IncomingSosState {}

const initialState: IncomingSosState = {};

export const PERSISTED_INCOMING_SOS_KEYS: (keyof IncomingSosState)[] = [];

export const incomingSosSlice = createSlice({ name: 'incomingSos', initialState, reducers: {} });
