export { DisplayNameScreen as default } from '@/features/profile';
