import type { Russian } from '../russian';

export const patients: Russian<'patients'> = {
  linked_one: '{{count}} пациент',
  linked_few: '{{count}} пациента',
  linked_many: '{{count}} пациентов',
  linked_other: '{{count}} пациента',
  waiting_one: '{{count}} запрос',
  waiting_few: '{{count}} запроса',
  waiting_many: '{{count}} запросов',
  waiting_other: '{{count}} запроса',
  search: 'Поиск по имени',
  sections: {
    attention: 'Требуют внимания',
    waiting: 'Ждут подключения',
    others: 'Остальные',
    all: 'Все пациенты',
  },
  more_one: 'и ещё {{count}} сигнал',
  more_few: 'и ещё {{count}} сигнала',
  more_many: 'и ещё {{count}} сигналов',
  more_other: 'и ещё {{count}} сигнала',
  noMark: 'Нет отметок',
  empty: 'Пациентов пока нет',
  emptyHint:
    'Создайте код приглашения и передайте его пациенту. Запрос на подключение появится здесь.',
  noMatch: 'Никого не нашлось',
  noMatchHint: 'Проверьте написание или введите только часть имени.',
};
