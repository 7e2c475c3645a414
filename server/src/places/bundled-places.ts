import { once } from 'es-toolkit';
import { z } from 'zod';
import { readDataFile } from '../geography/bundled-data.js';
import { type Place, placeSchema } from './places.schemas.js';

export const getBundledPlaces = once((): Place[] => readDataFile('places.json', z.array(placeSchema)));
