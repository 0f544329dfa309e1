import { createFileName } from '../../src/domain/fileNames';

it('gives distinct names to the two occurrences of the hour that daylight saving repeats', () => {
  const firstName = createFileName(Date.parse('2027-10-31T00:30:00Z'), []);

  const secondName = createFileName(Date.parse('2027-10-31T01:30:00Z'), [firstName]);

  expect([firstName, secondName]).toEqual(['VID_20271031_023000.mp4', 'VID_20271031_023001.mp4']);
});
