import type { Announcement } from './announcementSource';

const MAX_PATH_LENGTH = 300;
/** No segment starts with a dot, so a path cannot leave the directory that it is appended to. */
const CAP_PATH_PATTERN = /^([\w-]+\/)*alerts\/cap\/([\w-]+\/)+\w[\w.-]*\.cap$/;
/** A `sum` header with one of these prefixes announces a removal, a link or a directory. */
const FILE_OPERATION_PATTERN = /^[RLmr],/;

/**
 * Returns the relative path of the announced CAP document, or null if there is none. The body is
 * "{time} {baseUrl} {path}". The base URL is ignored, because only the configured one is trusted.
 */
export function parseAnnouncedPath({ body, headers }: Announcement): string | null {
  const [, , announcedPath = ''] = body.trim().split(/\s+/, 3);
  const path = announcedPath.replace(/^\/+/, '');
  const isCapPath = path.length <= MAX_PATH_LENGTH && CAP_PATH_PATTERN.test(path);
  return isCapPath && !FILE_OPERATION_PATTERN.test(String(headers.sum)) ? path : null;
}
