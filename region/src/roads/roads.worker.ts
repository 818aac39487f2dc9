import { workerData } from 'piscina';
import { openTerrain } from '../terrain/terrain';
import { serveTasks } from '../threads';
import { roadAnswers, type RoadData } from './answers';
import { roadTasks } from './roadTasks';

const data = workerData as RoadData;

export default serveTasks(
  openTerrain(data.packDir).then(({ heightAt }) => roadTasks(roadAnswers(data, heightAt))),
);
