import { getErrorMessage } from '../common/errors.js';
import { type DateOrder, detectDateOrder, needsDateOrder } from '../common/spreadsheet-time.js';
import { openTableFile, type TableFile } from '../common/table-file.js';
import { type CadastreColumn, COLUMN_NAMES, parseCadastreRow } from './marine-cadastre-row.js';
import type { Vessel } from './vessel.js';

/**
 * Streams a Marine Cadastre AIS file, plain or gzip (`.gz`), as one `Vessel` a row in file order.
 * A row whose position is not available is skipped. A malformed row throws an error that names its line.
 */
export async function* readMarineCadastre(path: string): AsyncGenerator<Vessel> {
  try {
    const table = await openTableFile(path, COLUMN_NAMES, ['mmsi', 'time', 'lat', 'lon']);
    const { columnIndexes } = table;
    const dateOrder = await findDateOrder(table);
    for await (const { cells, lineNumber } of table.readRows()) {
      const vessel = parseCadastreRow({ cells, lineNumber, columnIndexes, dateOrder });
      if (vessel) yield vessel;
    }
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Reads ahead to the first date that settles the order. For any other form that is the first row. */
async function findDateOrder(table: TableFile<CadastreColumn>): Promise<DateOrder | null> {
  for await (const { cells } of table.readRows()) {
    const text = cells[table.columnIndexes.time]?.trim() ?? '';
    const dateOrder = detectDateOrder(text);
    if (dateOrder || !needsDateOrder(text)) return dateOrder;
  }
  return null;
}
