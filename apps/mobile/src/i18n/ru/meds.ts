import type { Russian } from '../russian';

export const meds: Russian<'meds'> = {
  status: { paused: 'На паузе', ended: 'Курс завершён' },
  criticalPaused: 'Жизненно важный препарат на паузе',
};
