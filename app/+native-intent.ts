export { redirectSystemPath } from '@/features/deepLinks';
