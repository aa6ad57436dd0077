import { common } from './en/common';
import { failure } from './en/failure';
import { insights } from './en/insights';
import { onboarding } from './en/onboarding';
import { packList } from './en/packList';
import { pause } from './en/pause';
import { settings } from './en/settings';
import { startup } from './en/startup';
import { voice } from './en/voice';
import { wrapperForm } from './en/wrapperForm';

export const en = {
  common,
  failure,
  insights,
  onboarding,
  packList,
  pause,
  settings,
  startup,
  voice,
  wrapperForm,
} as const;
