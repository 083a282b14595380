import sqlite from 'node-sqlite3-wasm';

import type { SqlDatabase } from '../../services/storage/sqlDatabase';

/** Opens a real in-memory SQLite database behind the interface that expo-sqlite implements. */
export function createMemoryDatabase(): SqlDatabase {
  const database = new sqlite.Database();
  return {
    execAsync: async (statements) => database.exec(statements),
    runAsync: async (statement, parameters) => database.run(statement, parameters),
    getAllAsync: async (statement, parameters) => database.all(statement, parameters),
    async withTransactionAsync(runStatements) {
      database.exec('BEGIN');
      try {
        await runStatements();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
