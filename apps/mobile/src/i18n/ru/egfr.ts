import { CLINICAL_WORDS } from '@glomera/shared';
import type { Russian } from '../russian';

export const egfr: Russian<'egfr'> = {
  name: 'СКФ',
  unit: 'мл/мин/1,73 м²',
  kidneyFunction: 'Работа почек',
  newCalculation: 'Новый расчёт',
  reading: 'СКФ {{egfr}}, стадия {{stage}}',
  noReading: 'СКФ ещё не рассчитана',
  was: 'было {{egfr}} ({{day}})',
  units: { mgdl: 'мг/дл', umol: 'мкмоль/л' },
  sexes: CLINICAL_WORDS.ru.sexes,
  stages: CLINICAL_WORDS.ru.stages,
  calculator: {
    title: 'Расчёт СКФ',
    editTitle: 'Изменить результат',
    creatinine: 'Креатинин',
    unit: 'Единицы',
    age: 'Возраст',
    sex: 'Пол',
    drawn: 'Дата анализа',
    waiting: 'Укажите креатинин, возраст и пол.',
    roundedDown: 'Округлено вниз с {{exact}}',
    save: 'Сохранить в историю',
    remember: 'Чтобы не вводить каждый раз',
    caution: 'Это расчётный показатель, а не диагноз. Не меняйте дозы лекарств без совета врача.',
  },
  history: {
    title: 'История СКФ',
    results: 'Результаты',
    creatinine: 'Креатинин {{quantity}}',
    empty: 'Расчётов пока нет',
    emptyHint: 'Введите креатинин из анализа крови, чтобы узнать, как работают почки.',
    noneInRange: 'За этот период расчётов СКФ нет.',
    deleteTitle: 'Удалить результат?',
    deleteMessage: 'СКФ {{egfr}} от {{day}} исчезнет из истории и с графика.',
  },
};
