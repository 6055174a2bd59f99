import { taskSchema } from '../../core/planner/taskSchema';
import { defineRecords } from '../storage/defineCollection';

export const taskCollection = defineRecords({
  name: 'tasks',
  schema: taskSchema,
  partitioning: 'month',
  getDate: (task) => task.date,
});
