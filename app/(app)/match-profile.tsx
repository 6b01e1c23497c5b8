export { MatchProfileScreen as default } from '@/features/matchProfile';
