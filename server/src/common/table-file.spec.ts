import { describe, expect, it } from 'vitest';
import { writeTemporaryFile } from '../../test/support/temporary-files.js';
import { openTableFile } from './table-file.js';

const COLUMN_NAMES = { lat: ['LAT', 'Latitude'], name: ['Name'] };

describe('openTableFile', () => {
  it('finds a column by any of its names', async () => {
    const path = await writeTemporaryFile('spots.csv', 'id;latitude\n1;47');

    expect((await openTableFile(path, COLUMN_NAMES, ['lat'])).columnIndexes).toEqual({ lat: 1, name: -1 });
  });

  it.each(['AIS_2024_01_01.zip', 'ais-2025-01-01.csv.zst', 'spots.xlsx'])(
    'rejects %s with instructions to convert it',
    async (name) => {
      const path = await writeTemporaryFile(name, 'PK');

      await expect(openTableFile(path, COLUMN_NAMES, ['lat'])).rejects.toThrow(
        'extract it, or save it as CSV',
      );
    },
  );
});
