export { quoteCollection } from './collection';
export { getQuotesHref } from './hrefs';
export { QuoteFormScreen } from './QuoteFormScreen';
export { QuoteJobScreen } from './QuoteJobScreen';
export { QuotesScreen } from './QuotesScreen';
export { SavedQuoteScreen } from './SavedQuoteScreen';
