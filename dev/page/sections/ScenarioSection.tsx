import type { ReactNode } from 'react';

import type { ScenarioName } from '../../controls/weatherControls';
import { SegmentedPicker, type Option } from '../components/OptionPickers';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { useControlMutation, useSampleStatus } from '../controlRequests';

const SCENARIO_OPTIONS: Option<ScenarioName>[] = [
  { label: 'Summer storms', value: 'summer' },
  { label: 'Winter storm', value: 'winter' },
];

export function ScenarioSection(): ReactNode {
  const status = useSampleStatus();
  const mutation = useControlMutation();
  return (
    <Section title="Scenario" mutation={mutation}>
      <Row label="Weather" detail="Press again to restart">
        <SegmentedPicker
          label="Scenario"
          options={SCENARIO_OPTIONS}
          value={status?.scenarioName}
          onChange={(name) =>
            mutation.mutate({ method: 'PUT', url: '/sample/scenario', data: { name } })
          }
        />
      </Row>
    </Section>
  );
}
