import { describeWith } from '../../core/test/support/needs';
import {
  ANDORRA_RIDES,
  andorraRouter,
  plannedCourse,
  rideWithMishaps,
} from './support/guidedRider';

describeWith('shared data')('32 rides with mishaps', () => {
  test.each(Object.entries(ANDORRA_RIDES))(
    'keep their pass on %s',
    async (_name, stops) => {
      const router = await andorraRouter();
      const course = plannedCourse(router, stops);
      const faults: string[] = [];
      for (let seed = 1; seed <= 32; seed++)
        faults.push(...(await rideWithMishaps(router, course, seed)).faults);
      expect(faults).toEqual([]);
    },
    300_000,
  );
});
