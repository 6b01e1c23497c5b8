export * from './fakeServer';
export * from './fakeServices';
export * from './render';
