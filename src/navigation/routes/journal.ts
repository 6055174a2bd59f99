import type { JournalRouteParams } from '../../presentation/screens/journal/routeParams';
import type { RouteTable } from '../RouteTable';

export const JOURNAL_ROUTES: RouteTable<JournalRouteParams> = {};
