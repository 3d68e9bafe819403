import { playInProcess } from './playInProcess.js';

test.each([1, 2])(
  'phones and server keep every promise through faults, from seed %i',
  async seed => {
    expect(await playInProcess(seed, 25)).toBeNull();
  },
);
