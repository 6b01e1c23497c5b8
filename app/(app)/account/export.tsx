export { ExportScreen as default } from '@/features/accountData';
