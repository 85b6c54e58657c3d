import { createSlice } from '@reduxjs/toolkit';

interface FloatPlansState {}

const initialState: FloatPlansState = {};

export const PERSISTED_FLOAT_PLANS_KEYS: (keyof FloatPlansState)[] = [];

export const floatPlansSlice = createSlice({ name: 'floatPlans', initialState, reducers: {} });
