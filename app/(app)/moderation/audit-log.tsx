export { AuditLogScreen as default } from '@/features/moderation';
