import { account } from './account';
import { clubs } from './clubs';
import { common } from './common';
import { errors } from './errors';
import { finder } from './finder';
import { live } from './live';
import { messages } from './messages';
import { news } from './news';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { playerCode } from './playerCode';
import { results } from './results';
import { schedule } from './schedule';

export const en = {
  account,
  clubs,
  common,
  errors,
  finder,
  live,
  messages,
  news,
  notifications,
  onboarding,
  playerCode,
  results,
  schedule,
};
