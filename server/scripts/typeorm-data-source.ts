import { getDevDatabaseUrl } from '../dev/database.js';
import { createDataSource } from '../src/database/data-source.js';

export default createDataSource(getDevDatabaseUrl());
