export { CoverPlaceholder } from './CoverPlaceholder';
export { HousesIllustration } from './HousesIllustration';
export { WelcomeBackdrop } from './WelcomeBackdrop';
export { Wordmark } from './Wordmark';
