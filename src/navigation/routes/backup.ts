import type { BackupRouteParams } from '../../presentation/screens/backup/routeParams';
import type { RouteTable } from '../RouteTable';

export const BACKUP_ROUTES: RouteTable<BackupRouteParams> = {};
