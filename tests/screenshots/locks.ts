/**
 * Tests share one database. A test that stores or shows a boat, an SOS or an alert in San Francisco
 * Bay holds this lock, so that its pictures show only its own data.
 */
export const BAY_LOCK = { lock: 'san-francisco-bay' };
