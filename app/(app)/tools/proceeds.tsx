export { ProceedsScreen as default } from '@/features/proceeds';
