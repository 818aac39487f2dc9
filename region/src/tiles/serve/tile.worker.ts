import { workerData } from 'piscina';
import { serveTasks } from '../../threads';
import { tileDrawer } from '../draw/layers';

export default serveTasks({ draw: tileDrawer(workerData) });
