import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  test: {
    // Keeps the server tests within PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      { test: { name: 'unit', include: ['test/unit/**/*.test.ts'], ...timeouts } },
      { test: { name: 'server', include: ['test/server/**/*.test.ts'], ...timeouts } },
      { test: { name: 'amqp', include: ['test/amqp/**/*.test.ts'], ...timeouts } },
      { test: { name: 'prebuild', include: ['test/native/*.test.ts'], ...timeouts } },
      { test: { name: 'replay', include: ['test/replay/**/*.test.ts'], ...timeouts } },
    ],
  },
});
