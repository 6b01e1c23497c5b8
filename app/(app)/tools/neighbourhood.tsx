export { NeighbourhoodScreen as default } from '@/features/neighbourhood';
