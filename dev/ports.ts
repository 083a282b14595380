import { z } from 'zod';

import { StartupError } from '../server/startupError';

export interface DevPorts {
  api: number;
  page: number;
  preview: number;
  device: number;
  provider: number;
}

const basePortSchema = z.coerce.number().int().min(1024).max(65_000).default(4000);

export function parseDevPorts(devPort: string | undefined): DevPorts {
  const { data: base } = basePortSchema.safeParse(devPort);
  if (base === undefined) {
    throw new StartupError(`DEV_PORT="${devPort}" is not an integer from 1024 to 65000`);
  }
  return { api: base, page: base + 1, preview: base + 2, device: base + 3, provider: base + 4 };
}
