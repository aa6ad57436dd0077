import { common } from './en/common';
import { failure } from './en/failure';
import { onboarding } from './en/onboarding';
import { startup } from './en/startup';
import { wrapperForm } from './en/wrapperForm';

export const en = {
  common,
  failure,
  onboarding,
  startup,
  wrapperForm,
} as const;
