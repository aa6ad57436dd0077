import moment from 'moment';

/** For example "3:07". `seconds` must be less than one hour. */
export function formatCountdown(seconds: number): string {
  return moment.utc(seconds * 1000).format('m:ss');
}
