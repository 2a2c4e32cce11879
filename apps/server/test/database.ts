import { temporaryInstallation } from '../dev/installation';

/** Set this to run the tests on PostgreSQL. */
const { TEST_DATABASE_URL } = process.env;

export const onPostgres = Boolean(TEST_DATABASE_URL);
export const emptyInstallation = () => temporaryInstallation(TEST_DATABASE_URL);
