/** Leaves every later API request pending. Pass it to `page.addInitScript` or `page.evaluate`. */
export function stallRequests() {
  XMLHttpRequest.prototype.send = () => undefined;
}
