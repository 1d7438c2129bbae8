import { createScratchDatabase, DatabaseUnreachable } from '@rumfa/dev/databases';

/** Says once, before any test starts, that PostgreSQL cannot be used. */
export default async function checkDatabase() {
  try {
    await (await createScratchDatabase()).drop();
  } catch (error) {
    if (!(error instanceof DatabaseUnreachable)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
