export { AccuracyScreen as default } from '@/features/appraisal';
