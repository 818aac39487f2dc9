import { workerData } from 'piscina';
import { tileDrawer } from '../draw/layers';

export default tileDrawer(workerData);
