import type { ReactElement } from 'react';

import type { DebugController } from '../debug/createDebugController';
import { AUTHENTICATION_OUTCOMES, useDebugSettings } from '../debug/debugSettings';
import { useDebugState } from '../debug/debugState';
import { SAMPLE_JOURNAL_NAMES } from '../debug/sampleJournalsByName';
import { ClockSection } from './ClockSection';
import { DebugButton } from './DebugButton';
import { DebugSection } from './DebugSection';
import { VoiceSection } from './VoiceSection';

const FAILURE_TOGGLES = [
  { setting: 'shouldFailWrites', label: 'Fail writes' },
  { setting: 'shouldFailSharing', label: 'Fail sharing' },
  { setting: 'shouldFailScheduling', label: 'Fail reminder scheduling' },
  { setting: 'shouldCrashOnStart', label: 'Crash on cold start' },
  { setting: 'isNotificationPermissionDenied', label: 'Deny notifications' },
] as const;

export function DebugControls({ controller }: { controller: DebugController }): ReactElement {
  const settings = useDebugSettings(state => state);
  const snapshot = useDebugState(state => state.publishedSnapshot);

  return (
    <>
      <ClockSection controller={controller} />
      <DebugSection title='Replace the journal'>
        <DebugButton label='Fresh install' onPress={() => controller.loadStorageEntries({})} />
        {SAMPLE_JOURNAL_NAMES.map(name => (
          <DebugButton key={name} label={name} onPress={() => controller.loadSampleJournal(name)} />
        ))}
      </DebugSection>
      <DebugSection title='Failures'>
        {FAILURE_TOGGLES.map(({ setting, label }) => (
          <DebugButton
            key={setting}
            label={label}
            isChecked={settings[setting]}
            onPress={() => controller.updateSettings({ [setting]: !settings[setting] })}
          />
        ))}
      </DebugSection>
      <DebugSection title='Lifecycle'>
        <DebugButton
          label='Background'
          onPress={() => controller.setLifecycleState('background')}
        />
        <DebugButton label='Foreground' onPress={() => controller.setLifecycleState('active')} />
        <DebugButton label='Cold start' onPress={controller.restartApp} />
      </DebugSection>
      <DebugSection title='Accelerometer'>
        <DebugButton label='Shake' onPress={controller.simulateShake} />
        <DebugButton label='Tilt left' onPress={() => controller.simulateTilt(-0.6, 0)} />
        <DebugButton label='Hold level' onPress={() => controller.simulateTilt(0, 0)} />
        <DebugButton label='Tilt right' onPress={() => controller.simulateTilt(0.6, 0)} />
      </DebugSection>
      <DebugSection title='Authentication outcome'>
        {AUTHENTICATION_OUTCOMES.map(outcome => (
          <DebugButton
            key={outcome}
            label={outcome}
            isChecked={outcome === settings.authenticationOutcome}
            onPress={() => controller.updateSettings({ authenticationOutcome: outcome })}
          />
        ))}
      </DebugSection>
      <VoiceSection controller={controller} />
      <DebugSection title='Published snapshot' status={JSON.stringify(snapshot, null, 2)} />
    </>
  );
}
