export * from './api-test';
export * from './bell-items';
export * from './booking-steps';
export * from './results';
