import { workerData } from 'piscina';
import { Refusal, type ErrorCode } from '@dustline/core/api/errors';
import { openTerrain } from '../terrain/terrain';
import { roadAnswers, type Answer, type Input, type Question, type RoadData } from './answers';

/** An error loses its class between threads, so a refusal crosses as plain data. */
export type Reply<Q extends Question> =
  { answer: Answer<Q> } | { code: ErrorCode; message: string };

const data = workerData as RoadData;
const answers = openTerrain(data.packDir).then(({ heightAt }) => roadAnswers(data, heightAt));

export async function reply<Q extends Question>([question, input]: [Q, Input<Q>]): Promise<
  Reply<Q>
> {
  try {
    return { answer: (await answers)[question](input) };
  } catch (error) {
    if (error instanceof Refusal) return { code: error.code, message: error.message };
    throw error;
  }
}
