import { common } from './en/common';
import { failure } from './en/failure';
import { onboarding } from './en/onboarding';
import { packList } from './en/packList';
import { startup } from './en/startup';
import { voice } from './en/voice';
import { wrapperForm } from './en/wrapperForm';

export const en = {
  common,
  failure,
  onboarding,
  packList,
  startup,
  voice,
  wrapperForm,
} as const;
