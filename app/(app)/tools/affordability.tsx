export { AffordabilityScreen as default } from '@/features/affordability';
