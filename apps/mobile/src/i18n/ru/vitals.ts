import type { Russian } from '../russian';

export const vitals: Russian<'vitals'> = {
  title: 'Измерения',
  add: 'Добавить измерение',
  type: { pressure: 'Давление', temperature: 'Температура', weight: 'Вес', urineOutput: 'Диурез' },
  about: {
    pressure: 'В мм рт. ст., сидя, после отдыха',
    temperature: 'Как показывает термометр',
    weight: 'Лучше утром, до еды',
    urineOutput: 'Весь объём мочи за сутки',
  },
  pressureAndPulse: 'Давление и пульс',
  systolic: 'Верхнее (SYS)',
  diastolic: 'Нижнее (DIA)',
  pulse: 'Пульс\u00a0{{pulse}}',
  day: 'Дата',
  time: 'Время',
  empty: 'Измерений пока нет',
  emptyHint: 'Записывайте давление, температуру, вес и объём мочи. Их увидит и ваш врач.',
  noneRecent: 'Нет свежих данных',
  tapForTrend: 'Нажмите на карточку, чтобы увидеть график.',
  recent: 'Последние измерения',
  readings: 'Измерения',
  delete: 'Удалить измерение',
  deleteTitle: 'Удалить измерение?',
  deleteMessage: 'Запись {{quantity}} от {{day}} исчезнет и у вас, и у врача.',
};
