import type { Request } from 'express';

import type { Config } from '../config';

export function getPublicUrl(config: Config, request: Request): string {
  return config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
}
