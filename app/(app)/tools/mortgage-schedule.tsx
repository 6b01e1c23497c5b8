export { SimulatedScheduleScreen as default } from '@/features/simulator';
