import { createSlice } from '@reduxjs/toolkit';

interface AlertsState {}

const initialState: AlertsState = {};

export const PERSISTED_ALERTS_KEYS: (keyof AlertsState)[] = [];

export const alertsSlice = createSlice({ name: 'alerts', initialState, reducers: {} });
