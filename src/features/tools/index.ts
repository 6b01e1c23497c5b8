export { ServicesSection } from './ServicesSection';
export { ToolsScreen } from './ToolsScreen';
