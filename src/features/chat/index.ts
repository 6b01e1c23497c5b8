export { ChatUpdates } from './ChatUpdates';
export { InboxScreen } from './InboxScreen';
export { NewChatScreen } from './NewChatScreen';
export { ThreadScreen } from './ThreadScreen';
export { useInboxRow, useUnreadMessageCount } from './useInbox';
