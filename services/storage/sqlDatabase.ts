type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(statement: string, parameters: SqlValue[]): Promise<unknown[]>;
  withTransactionAsync(runStatements: () => Promise<void>): Promise<void>;
}
