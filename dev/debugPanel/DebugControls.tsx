import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DebugConnection } from '../debug/debugConnection';
import { AUTHENTICATION_OUTCOMES, type DebugSettings } from '../debug/debugSettings';
import { SAMPLE_JOURNAL_NAMES, type SampleJournalName } from '../debug/sampleJournalsByName';
import { ClockSection } from './ClockSection';
import { DebugButton } from './DebugButton';
import { DebugSection } from './DebugSection';
import { VoiceSection } from './VoiceSection';

const SAMPLE_JOURNAL_LABELS: Record<SampleJournalName, string> = {
  oneWeekJournal: 'One week',
  fewMonthsJournal: 'A few months',
  fiveYearJournal: 'Five years',
  tenYearJournal: 'Ten years',
};

const AUTHENTICATION_LABELS: Record<DebugSettings['authenticationOutcome'], string> = {
  prompt: 'Ask each time',
  success: 'Always succeed',
  cancelled: 'Always cancel',
  failed: 'Always fail',
  noPasscode: 'No passcode set',
};

const FAILURE_TOGGLES = [
  { setting: 'shouldFailWrites', label: 'Fail writes' },
  { setting: 'shouldFailSharing', label: 'Fail sharing' },
  { setting: 'shouldFailScheduling', label: 'Fail reminder scheduling' },
  { setting: 'shouldCrashOnStart', label: 'Crash on cold start' },
  { setting: 'isNotificationPermissionDenied', label: 'Deny notifications' },
] as const;

export function DebugControls({ connection }: { connection: DebugConnection }): ReactElement {
  const { controller, settingsStore, stateStore } = connection;
  const settings = useStore(settingsStore);
  const snapshot = useStore(stateStore, state => state.publishedSnapshot);

  return (
    <>
      <ClockSection controller={controller} clockOffsetMs={settings.clockOffsetMs} />
      <DebugSection title='Replace the journal'>
        <DebugButton label='Fresh install' onPress={() => controller.loadStorageEntries({})} />
        {SAMPLE_JOURNAL_NAMES.map(name => (
          <DebugButton
            key={name}
            label={SAMPLE_JOURNAL_LABELS[name]}
            onPress={() => controller.loadSampleJournal(name)}
          />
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
      <DebugSection title='App state'>
        <DebugButton
          label='Background'
          onPress={() => controller.setLifecycleState('background')}
        />
        <DebugButton label='Foreground' onPress={() => controller.setLifecycleState('active')} />
        <DebugButton label='Cold start' onPress={controller.restartApp} />
      </DebugSection>
      <DebugSection title='Motion'>
        <DebugButton label='Shake' onPress={controller.simulateShake} />
        <DebugButton label='Tilt left' onPress={() => controller.simulateTilt(-0.6, 0)} />
        <DebugButton label='Hold level' onPress={() => controller.simulateTilt(0, 0)} />
        <DebugButton label='Tilt right' onPress={() => controller.simulateTilt(0.6, 0)} />
      </DebugSection>
      <DebugSection title='Unlocking'>
        {AUTHENTICATION_OUTCOMES.map(outcome => (
          <DebugButton
            key={outcome}
            label={AUTHENTICATION_LABELS[outcome]}
            isChecked={outcome === settings.authenticationOutcome}
            onPress={() => controller.updateSettings({ authenticationOutcome: outcome })}
          />
        ))}
      </DebugSection>
      <VoiceSection controller={controller} />
      <DebugSection
        title='Data sent to Siri and the watch'
        status={JSON.stringify(snapshot, null, 2)}
      />
    </>
  );
}
