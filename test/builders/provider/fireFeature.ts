type Overrides = Record<string, unknown>;

/** Builds a record of CIFFC's `ytd_fires`: a fire 55 km north of Ottawa. */
export function buildCiffcFeature(overrides: Overrides = {}) {
  const properties = {
    field_system_fire_id: '2027_QC_101',
    field_latitude: 45.92,
    field_longitude: -75.7,
    field_fire_size: 120.5,
    field_stage_of_control_status: 'OC',
    field_status_date: '2027-07-13T15:00:00Z',
    field_fire_was_prescribed: 0,
    field_agency_code: 'qc',
    ...overrides,
  };
  return { type: 'Feature', properties };
}

/** Builds NRCan's record of the same fire, under NRCan's own id. */
export function buildNrcanFeature(overrides: Overrides = {}) {
  const properties = {
    national_fire_id: '2027_QC_2027-101',
    latitude: 45.921,
    longitude: -75.701,
    fire_size: 120.5,
    stage_of_control_status: 'OC',
    status_date: '2027-07-13T15:00:00Z',
    fire_was_prescribed: -1,
    agency_code: 'QC',
    record_start: '2027-07-13T16:00:00Z',
    record_end: '2027-12-31T23:59:59.999Z',
    ...overrides,
  };
  return { type: 'Feature', properties };
}
