export { NotificationOfferProvider, useOfferNotifications } from './NotificationOfferProvider';
export { NotificationsRow } from './NotificationsRow';
