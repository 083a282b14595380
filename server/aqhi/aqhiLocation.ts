import type { AqhiForecastPeriod } from '@nordet/core/aqhi/aqhiReading';
import type { Coordinates } from '@nordet/core/geo/coordinates';
import type { Timestamp } from '@nordet/core/time/timestamp';

interface AqhiObservation {
  value: number;
  observedAt: Timestamp;
  specialNoteEn: string | null;
  specialNoteFr: string | null;
}

interface AqhiForecast {
  issuedAt: Timestamp;
  periods: AqhiForecastPeriod[];
}

export interface AqhiLocation extends Coordinates {
  zoneId: string;
  nameEn: string;
  nameFr: string;
  observation: AqhiObservation | null;
  forecast: AqhiForecast | null;
}
