import { accountGroup } from './routes';
import { defineRouteTests } from '../../routes/defineRouteTests';

defineRouteTests(accountGroup);
