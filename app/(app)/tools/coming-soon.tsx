export { ComingSoonScreen as default } from '@/features/tools';
