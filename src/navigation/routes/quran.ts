import type { QuranRouteParams } from '../../presentation/screens/quran/routeParams';
import type { RouteTable } from '../RouteTable';

export const QURAN_ROUTES: RouteTable<QuranRouteParams> = {};
