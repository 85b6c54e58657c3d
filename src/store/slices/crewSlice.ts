import { createSlice } from '@reduxjs/toolkit';

interface CrewState {}

const initialState: CrewState = {};

export const PERSISTED_CREW_KEYS: (keyof CrewState)[] = [];

export const crewSlice = createSlice({ name: 'crew', initialState, reducers: {} });
