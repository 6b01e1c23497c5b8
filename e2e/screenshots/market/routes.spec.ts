import { marketGroup } from './routes';
import { defineRouteTests } from '../../routes/defineRouteTests';

defineRouteTests(marketGroup);
