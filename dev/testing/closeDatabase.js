import { closeDatabase } from '../stack/database.js';

afterAll(closeDatabase);
