import { render } from '@testing-library/react-native';
import { LocaleProvider } from '../src/i18n/locale';
import { ClockProvider } from '../src/ui/clock';
import { KitProvider } from '../src/ui/kit-provider';

const clock = { now: () => Date.parse('2027-01-07T09:00:00Z') };

export function renderInKit(element, { locale = 'en' } = {}) {
  const wrapper = ({ children }) => (
    <LocaleProvider locale={locale}>
      <ClockProvider clock={clock} timeZone="Europe/Moscow">
        <KitProvider theme="light">{children}</KitProvider>
      </ClockProvider>
    </LocaleProvider>
  );
  return render(element, { wrapper });
}
