import { z } from 'zod';

import {
  allowInvalid,
  wireNumberSchema,
  wirePointSchema,
  wireTextSchema,
  wireTimestampSchema,
} from '../feeds/wireFields';

/** Reads a missing or invalid object as null. */
function createGroupSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>> | null> {
  return allowInvalid(z.object(shape));
}

/** Reads a missing list as empty, and drops the items that are null. */
function createListSchema<Item>(itemSchema: z.ZodType<Item | null>): z.ZodType<Item[]> {
  return z
    .array(itemSchema)
    .catch([])
    .transform((items) => items.filter((item) => item !== null));
}

// Most leaves are `{ en, fr }` pairs, numbers and times included.
const textSchema = createGroupSchema({
  en: allowInvalid(wireTextSchema),
  fr: allowInvalid(wireTextSchema),
});
export type WireText = z.infer<typeof textSchema>;

const numberSchema = createGroupSchema({ en: wireNumberSchema });
const timeSchema = createGroupSchema({ en: wireTimestampSchema });
const measurementSchema = createGroupSchema({ value: numberSchema });
const iconSchema = createGroupSchema({ value: allowInvalid(wireNumberSchema) });

const calmSchema = z
  .string()
  .regex(/^\s*calme?\s*$/i)
  .transform(() => 0);
const speedSchema = createGroupSchema({
  value: createGroupSchema({ en: z.union([wireNumberSchema, calmSchema]) }),
});

const windSchema = createGroupSchema({
  speed: speedSchema,
  gust: measurementSchema,
  direction: createGroupSchema({ value: textSchema }),
});
export type WireWind = z.infer<typeof windSchema>;

const conditionsSchema = z.object({
  temperature: measurementSchema,
  humidex: measurementSchema,
  windChill: measurementSchema,
  wind: windSchema,
  iconCode: iconSchema,
  condition: textSchema,
});
export type WireConditions = z.infer<typeof conditionsSchema>;

const observationSchema = conditionsSchema.extend({
  timestamp: z.object({ en: wireTimestampSchema }),
  relativeHumidity: measurementSchema,
  pressure: measurementSchema,
  dewpoint: measurementSchema,
  visibility: measurementSchema,
  station: createGroupSchema({ value: textSchema }),
});
export type WireObservation = z.infer<typeof observationSchema>;

const hourSchema = conditionsSchema.extend({
  timestamp: wireTimestampSchema,
  lop: measurementSchema,
  uv: createGroupSchema({ index: measurementSchema }),
});
export type WireHour = z.infer<typeof hourSchema>;

const periodSchema = z.object({
  period: createGroupSchema({ value: textSchema }),
  textSummary: textSchema,
  abbreviatedForecast: createGroupSchema({ icon: iconSchema, textSummary: textSchema }),
  temperatures: createGroupSchema({
    temperature: createListSchema(createGroupSchema({ class: textSchema, value: numberSchema })),
  }),
  winds: createGroupSchema({
    periods: createListSchema(
      createGroupSchema({ speed: speedSchema, gust: measurementSchema, direction: textSchema }),
    ),
  }),
  humidex: createGroupSchema({ calculated: numberSchema }),
  windChill: createGroupSchema({ calculated: numberSchema }),
  uv: createGroupSchema({ index: numberSchema }),
});
export type WirePeriod = z.infer<typeof periodSchema>;

/** A feature of `citypageweather-realtime`. Only `properties` is required. */
export const cityPageSchema = z.compile(
  z.object({
    id: allowInvalid(wireTextSchema),
    geometry: allowInvalid(wirePointSchema),
    properties: z.object({
      identifier: allowInvalid(wireTextSchema),
      name: textSchema,
      lastUpdated: allowInvalid(wireTimestampSchema),
      currentConditions: allowInvalid(observationSchema),
      forecastGroup: createGroupSchema({
        timestamp: timeSchema,
        forecasts: createListSchema(allowInvalid(periodSchema)),
      }),
      hourlyForecastGroup: createGroupSchema({
        timestamp: timeSchema,
        hourlyForecasts: createListSchema(allowInvalid(hourSchema)),
      }),
      riseSet: createGroupSchema({ sunrise: timeSchema, sunset: timeSchema }),
    }),
  }),
);
export type CityPage = z.infer<typeof cityPageSchema>;
