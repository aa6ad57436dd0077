import { backup } from './en/backup';
import { common } from './en/common';
import { currentWeek } from './en/currentWeek';
import { erase } from './en/erase';
import { failure } from './en/failure';
import { insights } from './en/insights';
import { lock } from './en/lock';
import { onboarding } from './en/onboarding';
import { packDetail } from './en/packDetail';
import { packList } from './en/packList';
import { packPreview } from './en/packPreview';
import { pause } from './en/pause';
import { settings } from './en/settings';
import { startup } from './en/startup';
import { voice } from './en/voice';
import { weekSummary } from './en/weekSummary';
import { wrapperForm } from './en/wrapperForm';

export const en = {
  backup,
  common,
  erase,
  currentWeek,
  failure,
  insights,
  lock,
  onboarding,
  packDetail,
  packList,
  packPreview,
  pause,
  settings,
  startup,
  voice,
  weekSummary,
  wrapperForm,
} as const;
