import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { getErrorMessage } from './errors.js';
import { openTableFile } from './table-file.js';

/** Decoding puts this in place of a byte sequence that is not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

/** `problem` names the line, and the column and value where one is at fault. */
export type TableRecord<Row> = { row: Row; problem?: undefined } | { row?: undefined; problem: string };

/** Reads a cell whose values stay below 1,000, so that a comma can only be a decimal comma. Empty gives NaN. */
export function parseDecimal(text: string): number {
  return text ? Number(text.replace(',', '.').replace('−', '-')) : NaN;
}

export function createDecimalCellSchema(schema: z.ZodNumber): z.ZodType<number> {
  return z.string().transform(parseDecimal).pipe(z.number('must be a number')).pipe(schema);
}

/** Streams the rows of a table file that has a column for each key of `schema`. */
export async function* readTableRecords<Shape extends z.ZodRawShape>(
  path: string,
  schema: z.ZodObject<Shape>,
): AsyncGenerator<TableRecord<z.infer<z.ZodObject<Shape>>>> {
  const columns = Object.keys(schema.shape);
  const table = await openTableFile(path, Object.fromEntries(columns.map((name) => [name, [name]])), columns);
  for await (const { cells, lineNumber } of table.readRows()) {
    // An unquoted delimiter inside a value shifts every later cell into the wrong column.
    if (cells.slice(table.columnCount).some((cell) => cell.trim())) {
      yield { problem: `line ${lineNumber}: ${cells.length} fields, expected ${table.columnCount}` };
      continue;
    }
    const values = mapValues(table.columnIndexes, (index) => cells[index]?.trim() ?? '');
    const result = schema.safeParse(values);
    const [issue] = result.error?.issues ?? [];
    const column = String(issue?.path[0]);
    if (!result.success) {
      yield { problem: `line ${lineNumber}: ${column} "${values[column]}" is invalid: ${issue?.message}` };
    } else if (Object.values(values).some((value) => value.includes(REPLACEMENT_CHARACTER))) {
      yield { problem: `line ${lineNumber}: the text is not UTF-8; save the file as UTF-8` };
    } else {
      yield { row: result.data };
    }
  }
}

/** Reads every row of a table file. Throws an error that names `path` and the first invalid line. */
export async function readValidRows<Shape extends z.ZodRawShape>(
  path: string,
  schema: z.ZodObject<Shape>,
): Promise<z.infer<z.ZodObject<Shape>>[]> {
  const rows: z.infer<z.ZodObject<Shape>>[] = [];
  try {
    for await (const { row, problem } of readTableRecords(path, schema)) {
      if (!row) throw new Error(problem);
      rows.push(row);
    }
  } catch (error) {
    throw new Error(`Cannot read ${path}: ${getErrorMessage(error)}`, { cause: error });
  }
  return rows;
}
