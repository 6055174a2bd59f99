import { plannerStateSchema, recurringTaskSchema, taskSchema } from '../../core/planner/taskSchema';
import { defineDocument, defineRecords } from '../storage/defineCollection';

export const taskCollection = defineRecords({
  name: 'tasks',
  schema: taskSchema,
  partitioning: 'month',
  getDate: (task) => task.date,
});

export const recurringTaskCollection = defineRecords({
  name: 'recurringTasks',
  schema: recurringTaskSchema,
  partitioning: 'none',
});

export const plannerStateDocument = defineDocument({
  name: 'plannerState',
  schema: plannerStateSchema,
  defaultValue: { carryOverAnsweredDate: null },
  isDeviceOnly: true,
});
