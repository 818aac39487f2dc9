import { workerData } from 'piscina';
import { graphOf } from '@dustline/core/routing/graph';
import { openTerrain } from '../terrain/terrain';
import { serveTasks } from '../threads';
import { roadAnswers, type RoadData } from './answers';
import { blockTasks } from './blocks';
import { roadTasks } from './roadTasks';

const data = workerData as RoadData;

export default serveTasks(
  openTerrain(data.packDir).then(({ heightAt }) => ({
    ...roadTasks(roadAnswers(data, heightAt)),
    ...blockTasks(graphOf(data.columns), heightAt),
  })),
);
