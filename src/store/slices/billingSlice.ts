import { createSlice } from '@reduxjs/toolkit';

interface BillingState {}

const initialState: BillingState = {};

export const PERSISTED_BILLING_KEYS: (keyof BillingState)[] = [];

export const billingSlice = createSlice({ name: 'billing', initialState, reducers: {} });
