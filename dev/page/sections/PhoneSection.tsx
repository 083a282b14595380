import { coordinatesSchema } from '@nordet/core/geo/coordinates';
import type { KeyboardEvent, ReactNode } from 'react';

import { DEFAULT_DEVICE_STATE, type DeviceState } from '../../controls/deviceControls';
import { MenuPicker, SegmentedPicker, type Option } from '../components/OptionPickers';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { setDevice, useDeviceState } from '../previewDevice';

const POSITION_OPTIONS: Option<DeviceState['position']>[] = [
  { label: 'Ottawa', value: DEFAULT_DEVICE_STATE.position },
  { label: 'Montréal', value: { lat: 45.5088, lon: -73.5542 } },
  { label: 'Kingston', value: { lat: 44.2312, lon: -76.486 } },
  { label: 'Toronto', value: { lat: 43.6532, lon: -79.3832 } },
  { label: 'Halifax', value: { lat: 44.6488, lon: -63.5752 } },
  { label: 'Winnipeg', value: { lat: 49.8951, lon: -97.1384 } },
  { label: 'Brandon', value: { lat: 49.8485, lon: -99.9501 } },
  { label: 'Calgary', value: { lat: 51.0447, lon: -114.0719 } },
  { label: 'Kelowna', value: { lat: 49.888, lon: -119.496 } },
  { label: 'Vancouver', value: { lat: 49.2827, lon: -123.1207 } },
  { label: 'Iqaluit (no radar)', value: { lat: 63.7467, lon: -68.517 } },
  { label: 'Baker Lake (no AQHI)', value: { lat: 64.3176, lon: -96.0217 } },
  { label: 'Seattle (abroad)', value: { lat: 47.6062, lon: -122.3321 } },
  { label: 'No fix', value: null },
];

const PERMISSION_OPTIONS: Option<DeviceState['locationPermission']>[] = [
  { label: 'Not asked', value: 'undetermined' },
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' },
];

const NETWORK_OPTIONS = [
  { label: 'Online', value: true },
  { label: 'Offline', value: false },
];

const FONT_SCALE_OPTIONS = [1, 1.25, 1.5, 2].map((value) => ({ label: `${value * 100}%`, value }));

function submitCoordinates({ key, currentTarget: input }: KeyboardEvent<HTMLInputElement>): void {
  if (key !== 'Enter') {
    return;
  }
  const [lat, lon] = input.value.split(',').map(Number.parseFloat);
  const { data: position } = coordinatesSchema.safeParse({ lat, lon });
  input.setCustomValidity(
    position ? '' : 'Expected a latitude and longitude, such as 45.42, -75.7',
  );
  if (input.reportValidity()) {
    setDevice({ position });
  }
}

export function PhoneSection(): ReactNode {
  const device = useDeviceState();
  const coordinatesText = device.position ? `${device.position.lat}, ${device.position.lon}` : '';
  return (
    <Section title="Phone">
      <Row label="Location">
        <MenuPicker
          label="Location"
          options={POSITION_OPTIONS}
          value={device.position}
          onChange={(position) => setDevice({ position })}
        />
      </Row>
      <Row label="Coordinates" detail="Enter applies them">
        <input
          key={coordinatesText}
          aria-label="Coordinates"
          defaultValue={coordinatesText}
          onKeyDown={submitCoordinates}
        />
      </Row>
      <Row label="Location permission">
        <SegmentedPicker
          label="Location permission"
          options={PERMISSION_OPTIONS}
          value={device.locationPermission}
          onChange={(locationPermission) => setDevice({ locationPermission })}
        />
      </Row>
      <Row label="Notifications">
        <SegmentedPicker
          label="Notification permission"
          options={PERMISSION_OPTIONS}
          value={device.notificationPermission}
          onChange={(notificationPermission) => setDevice({ notificationPermission })}
        />
      </Row>
      <Row label="Network">
        <SegmentedPicker
          label="Network"
          options={NETWORK_OPTIONS}
          value={device.isOnline}
          onChange={(isOnline) => setDevice({ isOnline })}
        />
      </Row>
      <Row label="Text size">
        <SegmentedPicker
          label="Text size"
          options={FONT_SCALE_OPTIONS}
          value={device.fontScale}
          onChange={(fontScale) => setDevice({ fontScale })}
        />
      </Row>
    </Section>
  );
}
