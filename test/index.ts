export * from './fakeServer';
export * from './fakeServices';
export * from './fillFields';
export * from './press';
export * from './render';
