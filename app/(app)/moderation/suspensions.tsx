export { SuspensionsScreen as default } from '@/features/moderation';
