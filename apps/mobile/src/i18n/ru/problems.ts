import type { Russian } from '../russian';

export const problems: Russian<'problems'> = {
  required: 'Обязательное поле',
  invalid: 'Проверьте значение',
  too_short_one: 'Нужно не меньше {{min}} символа',
  too_short_few: 'Нужно не меньше {{min}} символов',
  too_short_many: 'Нужно не меньше {{min}} символов',
  too_short_other: 'Нужно не меньше {{min}} символа',
  too_long_one: 'Не больше {{max}} символа',
  too_long_few: 'Не больше {{max}} символов',
  too_long_many: 'Не больше {{max}} символов',
  too_long_other: 'Не больше {{max}} символа',
  too_few: 'Добавьте хотя бы {{min}}',
  too_many: 'Можно не больше {{max}}',
  too_small: 'Введите не меньше {{min, number(useGrouping: false)}}',
  too_large: 'Введите не больше {{max, number(useGrouping: false)}}',
  not_positive: 'Введите число больше нуля',
  not_whole: 'Введите целое число',
  out_of_range:
    'Введите значение от {{min, number(useGrouping: false)}} до {{max, number(useGrouping: false)}}',
  not_above_lower: 'Верхняя граница должна быть больше нижней',
  forbidden_character: 'В тексте есть символ, который нельзя сохранить',

  not_a_number: 'Введите только число, без букв и единиц',
  several_separators: 'В числе может быть только одна запятая или точка',
  ambiguous_thousands: 'Запятую можно понять по-разному. Введите {{whole}} или {{decimal}}',

  not_a_date: 'Введите день, месяц и год, например 25.03.2026',
  no_such_date: 'Такой даты нет',
  ambiguous_date: 'Неясно, где день, а где месяц. Введите через точки: 25.03.2026',
  short_year: 'Укажите год четырьмя цифрами',
  future_date: 'Эта дата ещё не наступила',
  past_date: 'Эта дата уже прошла',
  future_time: 'Это время ещё не наступило',
  not_a_time: 'Введите время, например 08:30',

  not_an_email: 'Введите адрес почты, например name@example.com',
  not_a_phone: 'Введите номер телефона цифрами',
  not_an_email_code: 'Введите 6 цифр из письма',
  not_an_invite_code: 'В коде приглашения 6 букв и цифр',
  disclaimer_not_accepted: 'Чтобы продолжить, нужно ваше согласие',

  adult_only: 'Формула только для взрослых',
  creatinine_fits_mgdl: 'Похоже на значение в мг/дл. Проверьте единицы',
  creatinine_fits_umol: 'Похоже на значение в мкмоль/л. Проверьте единицы',

  fits_other_unit: 'Похоже на другие единицы: $t(labs.unit.{{unit}}). Проверьте число и единицы',
  count_per_microlitre:
    'Похоже на число клеток в 1 мкл. Здесь это {{value, number(useGrouping: false)}}',
  litres_for_millilitres:
    'Похоже на литры. В миллилитрах это {{value, number(useGrouping: false)}}',
  missing_separator:
    'Возможно, пропущена запятая. Введите значение от {{min, number}} до {{max, number}}',
  not_a_protein_value: 'Введите число, «отриц.», «следы» или от 1+ до 4+',
  not_a_cell_count: 'Введите число, диапазон (2-4) или слово: «нет», «единичные», «сплошь»',
  pressure_swapped: 'Верхнее давление должно быть больше нижнего. Проверьте порядок',
  no_values: 'Введите хотя бы одно значение',
  no_files: 'Добавьте хотя бы одно фото или PDF',
  empty_result: 'Добавьте показатель, файл или заключение',
  duplicate_name: 'Такой показатель уже есть в списке',

  dose_unchanged: 'Измените хотя бы одну дозу',
  duplicate_time: 'Это время уже есть в списке',
  no_weekday: 'Выберите хотя бы один день',
  end_before_start: 'Окончание раньше начала',
  steps_out_of_order: 'Каждый этап должен начинаться позже предыдущего',
  answer_too_late: 'Приём можно отметить в течение 24 часов после назначенного времени',
};
