/** Returns the server settings that point every adapter at a local provider on `origin`. */
export function getProviderEnvironment(origin: string): Record<string, string> {
  return {
    ECCC_API_URL: origin,
    ECCC_DATAMART_URL: `${origin}/datamart`,
    ECCC_WMS_URL: `${origin}/geomet`,
    CIFFC_WFS_URL: `${origin}/ciffc`,
    CWFIF_WFS_URL: `${origin}/cwfif`,
  };
}
