import type { Russian } from '../russian';

export const sync: Russian<'sync'> = {
  offline: 'Нет связи · {{detail}}',
  showingSaved: 'данные с телефона',
  unsent_one: '{{count}} изменение ждёт отправки',
  unsent_few: '{{count}} изменения ждут отправки',
  unsent_many: '{{count}} изменений ждут отправки',
  unsent_other: '{{count}} изменения ждут отправки',
  refused_one: '{{count}} изменение не отправлено',
  refused_few: '{{count}} изменения не отправлено',
  refused_many: '{{count}} изменений не отправлено',
  refused_other: '{{count}} изменения не отправлено',
  overruled_one: '{{count}} правка заменена более новой',
  overruled_few: '{{count}} правки заменены более новыми',
  overruled_many: '{{count}} правок заменены более новыми',
  overruled_other: '{{count}} правки заменены более новыми',
  overruledMessage:
    'Эти данные меняли и на другом устройстве. Сохранилось более позднее изменение — проверьте, всё ли верно.',
  loadingHistory: 'Загружаем историю · {{percent}}',
  allSent: 'Всё отправлено',
  explanation:
    'Всё, что вы вводите, сразу сохраняется на телефоне и отправится само, когда будет связь. До этого записи видите только вы.',
  now: 'Синхронизировать',
  discard: {
    title: 'Сбросить изменение?',
    message: 'Введённое будет потеряно, а запись вернётся к прежнему виду.',
    action: 'Сбросить',
  },
  kinds: {
    egfr: 'СКФ',
    medication: 'Лекарство',
    dose: 'Приём',
    wellbeing: 'Самочувствие',
    lab: 'Анализ',
    labDay: 'Предстоящий анализ',
    vital: 'Измерение',
  },
};
