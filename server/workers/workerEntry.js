// Plain JavaScript, because a worker thread cannot load TypeScript until tsx is registered in it.
import { register } from 'tsx/esm/api';

register();

/** @param {{ moduleUrl: string, exportName: string, input: unknown }} task */
export default async function runTask({ moduleUrl, exportName, input }) {
  const taskModule = await import(moduleUrl);
  return taskModule[exportName](input);
}
