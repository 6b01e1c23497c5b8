export { PriceCheckScreen as default } from '@/features/priceCheck';
