export function BrowserMapRenderer(): null {
  return null;
}
