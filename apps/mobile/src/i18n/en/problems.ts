export const problems = {
  required: 'This is required',
  invalid: 'Check this value',
  too_short_one: 'Use at least {{min}} character',
  too_short_other: 'Use at least {{min}} characters',
  too_long_one: 'Use at most {{max}} character',
  too_long_other: 'Use at most {{max}} characters',
  too_few: 'Add at least {{min}}',
  too_many: 'The limit is {{max}}',
  too_small: 'Enter {{min, number(useGrouping: false)}} or more',
  too_large: 'Enter {{max, number(useGrouping: false)}} or less',
  not_positive: 'Enter a number above zero',
  not_whole: 'Enter a whole number',
  out_of_range:
    'Enter a value from {{min, number(useGrouping: false)}} to {{max, number(useGrouping: false)}}',
  not_above_lower: 'The upper limit must be above the lower one',
  forbidden_character: 'This contains a character that cannot be saved',

  not_a_number: 'Enter only a number, with no letters or units',
  several_separators: 'Use only one decimal point or comma',
  ambiguous_thousands: 'The comma can be read two ways. Type {{whole}} or {{decimal}}',

  not_a_date: 'Enter day, month and year, such as 25.03.2026',
  no_such_date: 'There is no such date',
  ambiguous_date: 'Day and month can be read two ways. Use dots, day first: 25.03.2026',
  short_year: 'Write all four digits of the year',
  future_date: 'This date is in the future',
  past_date: 'This date has passed',
  future_time: 'This time is in the future',
  not_a_time: 'Enter a time, such as 08:30',

  not_an_email: 'Enter an email address, such as name@example.com',
  not_a_phone: 'Enter a phone number, in digits',
  not_an_email_code: 'Enter the 6 digits from the email',
  not_an_invite_code: 'An invite code has 6 letters and digits',
  disclaimer_not_accepted: 'Please accept this to continue',

  adult_only: 'Adult formula only',
  creatinine_fits_mgdl: 'This looks like a value in mg/dL. Check the unit',
  creatinine_fits_umol: 'This looks like a value in µmol/L. Check the unit',

  fits_other_unit:
    'This would fit another unit: $t(labs.unit.{{unit}}). Check the number and the unit',
  count_per_microlitre:
    'This looks like a count per µL. Here that is {{value, number(useGrouping: false)}}',
  litres_for_millilitres:
    'This looks like litres. In millilitres that is {{value, number(useGrouping: false)}}',
  missing_separator:
    'The decimal point may be missing. Enter a value from {{min, number}} to {{max, number}}',
  not_a_protein_value: 'Enter a number, “negative”, “trace”, or 1+ to 4+',
  not_a_cell_count: 'Enter a number, a range such as 2-4, or a word such as “none” or “few”',
  pressure_swapped: 'The upper number must be the higher one. Check the order',
  no_values: 'Enter at least one value',
  no_files: 'Add at least one photo or PDF',
  empty_result: 'Add a value, a file or a conclusion',
  duplicate_name: 'This name is already on the list',

  dose_unchanged: 'Change at least one amount',
  duplicate_time: 'This time is already on the list',
  no_weekday: 'Choose at least one day',
  end_before_start: 'The end is before the start',
  steps_out_of_order: 'Each step must start after the one before it',
  answer_too_late: 'A dose can be recorded for 24 hours after it is due',
};
