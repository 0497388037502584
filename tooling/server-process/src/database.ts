import { URL } from "node:url";

import { Client, DatabaseError, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/squadsheet";
const MAINTENANCE_DATABASE_NAME = "postgres";
const INVALID_CATALOG_NAME = "3D000";
const CONNECTION_TIMEOUT_MS = 10_000;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    await executeStatement(
      replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeStatement(
    replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME),
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

function quoteDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
