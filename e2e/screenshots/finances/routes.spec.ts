import { financesGroup } from './routes';
import { defineRouteTests } from '../../routes/defineRouteTests';

defineRouteTests(financesGroup);
