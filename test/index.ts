export * from './fakeServer';
export * from './fakeServices';
export * from './press';
export * from './render';
