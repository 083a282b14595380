import { coordinatesSchema } from '@nordet/core/geo/coordinates';
import { pushDataSchema } from '@nordet/core/notifications/pushPayload';
import { watchConfigSchema } from '@nordet/core/watch/watchConfig';
import { z } from 'zod';

/** Keys in the preview's sessionStorage, which tests fill before the app starts. */
export const DEVICE_STORAGE_KEY = 'preview.device';
export const API_URL_STORAGE_KEY = 'preview.apiUrl';

const systemCallSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('openSettings') }),
  z.object({ name: z.literal('openUrl'), url: z.string() }),
  z.object({ name: z.literal('shareText'), title: z.string(), message: z.string() }),
]);
export type SystemCall = z.infer<typeof systemCallSchema>;

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']);

export const deviceStateSchema = z.object({
  locationPermission: permissionSchema,
  notificationPermission: permissionSchema,
  /** The data of the notification whose tap launches the app. */
  launchTap: pushDataSchema.nullable(),
  /** Null if the phone has no fix. */
  position: coordinatesSchema.nullable(),
  compass: z.enum(['accurate', 'inaccurate', 'absent']),
  headingDeg: z.number(),
  tiltDeg: z.number(),
  fontScale: z.number().positive(),
  isOnline: z.boolean(),
  systemCalls: z.array(systemCallSchema),
  /** What the app last sent to the watch. */
  watchConfig: watchConfigSchema.nullable(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  locationPermission: 'granted',
  notificationPermission: 'undetermined',
  launchTap: null,
  position: { lat: 45.4215, lon: -75.6972 },
  compass: 'accurate',
  headingDeg: 262,
  tiltDeg: 0,
  fontScale: 1,
  isOnline: true,
  systemCalls: [],
  watchConfig: null,
};

/** Posted to the preview's window by the dev page or a test. */
export const deviceCommandSchema = z.object({
  type: z.literal('set-device'),
  changes: deviceStateSchema.partial(),
});
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;

/** Posted by the preview to its parent window, at start-up and after each change. */
export const deviceReportSchema = z.object({
  type: z.literal('device-changed'),
  state: deviceStateSchema,
});
export type DeviceReport = z.infer<typeof deviceReportSchema>;
