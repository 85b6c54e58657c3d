import { createSlice } from '@reduxjs/toolkit';

interface TripsState {}

const initialState: TripsState = {};

export const PERSISTED_TRIPS_KEYS: (keyof TripsState)[] = [];

export const tripsSlice = createSlice({ name: 'trips', initialState, reducers: {} });
