export { CoverPlaceholder } from './CoverPlaceholder';
export { HousesIllustration } from './HousesIllustration';
export { SceneIllustration } from './SceneIllustration';
export type { SceneName } from './sceneShapes';
export { WelcomeBackdrop } from './WelcomeBackdrop';
export { Wordmark } from './Wordmark';
