import { account } from './account';
import { chat } from './chat';
import { common } from './common';
import { doses } from './doses';
import { egfr } from './egfr';
import { errors } from './errors';
import { files } from './files';
import { flags } from './flags';
import { home } from './home';
import { instructions } from './instructions';
import { labs } from './labs';
import { links } from './links';
import { meds } from './meds';
import { overview } from './overview';
import { patients } from './patients';
import { privacy } from './privacy';
import { problems } from './problems';
import { profile } from './profile';
import { reminders } from './reminders';
import { reports } from './reports';
import { sync } from './sync';
import { vitals } from './vitals';
import { wellbeing } from './wellbeing';

export const ru = {
  account,
  chat,
  common,
  doses,
  egfr,
  errors,
  files,
  flags,
  home,
  instructions,
  labs,
  links,
  meds,
  overview,
  patients,
  privacy,
  problems,
  profile,
  reminders,
  reports,
  sync,
  vitals,
  wellbeing,
};
