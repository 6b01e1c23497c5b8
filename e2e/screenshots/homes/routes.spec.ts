import { homesGroup } from './routes';
import { defineRouteTests } from '../../routes/defineRouteTests';

defineRouteTests(homesGroup);
