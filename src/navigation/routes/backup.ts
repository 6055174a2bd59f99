import type { BackupRouteParams } from '../../presentation/screens/backup/routeParams';
import type { RouteTable } from '../RouteTable';

export const BACKUP_ROUTES: RouteTable<BackupRouteParams> = {
  Backup: {
    path: 'backup',
    getComponent: () => require('../../presentation/screens/backup/BackupScreen').BackupScreen,
  },
};
