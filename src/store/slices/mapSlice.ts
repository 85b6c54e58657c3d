import { createSlice } from '@reduxjs/toolkit';

interface MapState {}

const initialState: MapState = {};

export const PERSISTED_MAP_KEYS: (keyof MapState)[] = [];

export const mapSlice = createSlice({ name: 'map', initialState, reducers: {} });
