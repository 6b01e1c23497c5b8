export { ValueSection } from './ValueSection';
