import { CLINICAL_WORDS } from '@glomera/shared';
import type { Russian } from '../russian';

export const profile: Russian<'profile'> = {
  sections: { personal: 'О вас', care: 'Лечение', settings: 'Настройки' },
  displayName: {
    title: 'Имя',
    label: 'Имя и фамилия',
    hint: 'Его видят те, с кем вы связаны в приложении.',
  },
  birthDate: {
    title: 'Дата рождения',
    label: 'День, месяц и год',
    hint: 'Нужна, чтобы рассчитать возраст.',
  },
  transplantDate: {
    title: 'Дата пересадки',
    label: 'День, месяц и год',
    hint: 'Новые анализы сравниваются только с теми, что сданы с этого дня.',
  },
  allergies: {
    title: 'Аллергии',
    label: 'На что и как проявляется',
    hint: 'Врач видит это рядом с вашими анализами.',
  },
  clinicPhone: {
    title: 'Телефон клиники',
    label: 'Номер телефона',
    hint: 'По этому номеру пациенты смогут позвонить, если им нужна помощь.',
  },
  sex: 'Пол',
  organ: 'Пересадка',
  organs: {
    none: 'Не было',
    ...CLINICAL_WORDS.ru.organs,
  },
  unit: 'Единицы креатинина',
  unitHint: 'Выберите те, что указаны в бланке анализа.',
  language: 'Язык',
  theme: 'Тема',
  themes: { system: 'Как в системе', light: 'Светлая', dark: 'Тёмная' },
  emailAlerts: {
    title: 'Уведомления на почту',
    patient: 'Если назначение не прочитано за час',
    doctor: 'Если пациент требует срочного внимания',
  },
};
