export { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from "./database";
export { buildServerCommand, isServerInstalled, migrateDatabase } from "./server-command";
export type { Command } from "./server-command";
export { startTestServer } from "./test-server";
export type { TestServer } from "./test-server";
