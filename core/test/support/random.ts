export { seededRandom } from '../../src/random';
