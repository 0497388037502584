import {
  createDatabaseIfMissing,
  isServerInstalled,
  migrateDatabase,
} from "@squadsheet/server-process";

/** A missing prerequisite. Its message is one line that includes the fix. */
export class PrerequisiteError extends Error {}

/** Checks the server's packages, then creates and migrates the database. */
export async function prepareServer(databaseUrl: string): Promise<void> {
  if (!isServerInstalled()) {
    throw new PrerequisiteError(
      "The server's packages are missing. Run: poetry -C apps/server install",
    );
  }
  if (!URL.canParse(databaseUrl)) {
    throw new PrerequisiteError(
      "DATABASE_URL is not a URL. Set it in .env to postgresql://USER:PASSWORD@HOST:5432/squadsheet",
    );
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    throw new PrerequisiteError(describeDatabaseError(error, new URL(databaseUrl).host));
  }
  await migrateDatabase(databaseUrl);
}

function describeDatabaseError(error: Error, host: string): string {
  // PostgreSQL's own errors have a severity. pg reports a missing password as a SASL error.
  const isRefused = "severity" in error || error.message.startsWith("SASL");
  return isRefused
    ? `PostgreSQL at ${host} refused access (${error.message}). Set DATABASE_URL in .env to a user and password that can create databases (see .env.example).`
    : `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL in .env (see .env.example).`;
}
