import type { ReactNode } from 'react';

import type { DeviceState } from '../../controls/deviceControls';
import { SegmentedPicker, type Option } from '../components/OptionPickers';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { setDevice, useDeviceState } from '../previewDevice';

const SENSOR_OPTIONS: Option<DeviceState['compass']>[] = [
  { label: 'Accurate', value: 'accurate' },
  { label: 'Poor', value: 'inaccurate' },
  { label: 'None', value: 'absent' },
];

const TILT_OPTIONS = [
  { label: 'Flat', value: 0 },
  { label: 'Raised', value: 100 },
];

export function CompassSection(): ReactNode {
  const device = useDeviceState();
  return (
    <Section title="Compass">
      <Row label="Heading" detail={`${device.headingDeg}°`}>
        <input
          type="range"
          aria-label="Heading"
          max={359}
          value={device.headingDeg}
          onChange={(event) => setDevice({ headingDeg: event.target.valueAsNumber })}
        />
      </Row>
      <Row label="Tilt">
        <SegmentedPicker
          label="Tilt"
          options={TILT_OPTIONS}
          value={device.tiltDeg}
          onChange={(tiltDeg) => setDevice({ tiltDeg })}
        />
      </Row>
      <Row label="Sensor" detail="“None” needs the compass reopened">
        <SegmentedPicker
          label="Sensor"
          options={SENSOR_OPTIONS}
          value={device.compass}
          onChange={(compass) => setDevice({ compass })}
        />
      </Row>
    </Section>
  );
}
