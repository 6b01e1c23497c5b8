export { ComingSoonScreen } from './ComingSoonScreen';
export { ServicesSection } from './ServicesSection';
export { ToolsScreen } from './ToolsScreen';
