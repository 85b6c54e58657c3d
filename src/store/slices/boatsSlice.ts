import { createSlice } from '@reduxjs/toolkit';

interface BoatsState {}

const initialState: BoatsState = {};

export const PERSISTED_BOATS_KEYS: (keyof BoatsState)[] = [];

export const boatsSlice = createSlice({ name: 'boats', initialState, reducers: {} });
