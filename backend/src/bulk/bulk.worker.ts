import { serveTasks } from '@dustline/region/threads';
import { bulkTasks } from './bulkTasks';

export default serveTasks(bulkTasks);
