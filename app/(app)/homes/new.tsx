export { AddHomeScreen as default } from '@/features/homeForm';
