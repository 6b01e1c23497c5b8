export { CoverPlaceholder } from './CoverPlaceholder';
export { HousesIllustration } from './HousesIllustration';
export { SceneIllustration } from './SceneIllustration';
export { WelcomeBackdrop } from './WelcomeBackdrop';
export { Wordmark } from './Wordmark';
export type { SceneName } from './sceneShapes';
