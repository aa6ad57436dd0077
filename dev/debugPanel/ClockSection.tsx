import { type ReactElement, useEffect, useState } from 'react';

import { MILLISECONDS_PER_MINUTE } from '@schemas/calendar';

import type { DebugController } from '../debug/createDebugController';
import { DebugButton } from './DebugButton';
import { DebugSection } from './DebugSection';

const HOUR_MS = 60 * MILLISECONDS_PER_MINUTE;
const DAY_MS = 24 * HOUR_MS;
const CLOCK_STEPS = [
  { label: '−1 day', durationMs: -DAY_MS },
  { label: '+4 minutes', durationMs: 4 * MILLISECONDS_PER_MINUTE },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+1 week', durationMs: 7 * DAY_MS },
];

interface ClockSectionProps {
  controller: DebugController;
  clockOffsetMs: number;
}

export function ClockSection({ controller, clockOffsetMs }: ClockSectionProps): ReactElement {
  const [systemTimestamp, setSystemTimestamp] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setSystemTimestamp(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const now = new Date(systemTimestamp + clockOffsetMs);
  return (
    <DebugSection title='Clock' status={`${now.toDateString()}, ${now.toLocaleTimeString()}`}>
      {CLOCK_STEPS.map(({ label, durationMs }) => (
        <DebugButton
          key={label}
          label={label}
          onPress={() => controller.advanceClock(durationMs)}
        />
      ))}
      <DebugButton label='Go to the clearing day' onPress={controller.advanceToClearingDay} />
      <DebugButton label='Back to real time' onPress={controller.resetClock} />
    </DebugSection>
  );
}
