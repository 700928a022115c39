import type { Russian } from '../russian';

export const home: Russian<'home'> = {
  greeting: {
    morning: 'Доброе утро, {{name}}',
    afternoon: 'Добрый день, {{name}}',
    evening: 'Добрый вечер, {{name}}',
    night: 'Здравствуйте, {{name}}',
  },
};
