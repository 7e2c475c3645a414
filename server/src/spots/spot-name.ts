import { createTextSchema } from '../common/schemas.js';

const MAX_NAME_LENGTH = 40;
/** One emoji can take 15 UTF-16 code units. */
const MAX_CODE_UNIT_COUNT = 15 * MAX_NAME_LENGTH;

const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export const spotNameSchema = createTextSchema(MAX_CODE_UNIT_COUNT)
  .refine(
    (name) => name.length <= MAX_CODE_UNIT_COUNT && [...segmenter.segment(name)].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer`,
  )
  .describe(`At most ${MAX_NAME_LENGTH} grapheme clusters`);

/** App 1.1.0 discards its stored spots if a name has more than 40 UTF-16 code units. */
export function truncateToCodeUnits(name: string): string {
  return name.slice(0, segmenter.segment(name).containing(MAX_NAME_LENGTH)?.index) || '…';
}
