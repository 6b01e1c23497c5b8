export { getSimulatorHref } from './hrefs';
export { SimulatedScheduleScreen } from './SimulatedScheduleScreen';
export { SimulatorScreen } from './SimulatorScreen';
