import { readJson } from '@dustline/core/api/json';
import { routingApi } from '@dustline/core/api/routing';
import type { Answer, Input, Question, roadAnswers } from './answers';

export type Search = 'leg' | 'loops' | 'tarmac' | 'nearest';
export type LineQuestion = Exclude<Question, Search>;

export type RoadTasks = {
  search<Q extends Search>(question: Q, input: Input<Q>): Answer<Search>;
  askAboutLine<Q extends LineQuestion>(question: Q, json: string): string;
};

/** The answers in the forms that cross between threads cheaply: a long line goes as JSON text. */
export const roadTasks = (answers: ReturnType<typeof roadAnswers>): RoadTasks => ({
  search: (question, input) => answers[question](input),
  askAboutLine(question, json) {
    const input = readJson(routingApi[question].body, json) as Input<typeof question>;
    return JSON.stringify(answers[question](input));
  },
});
