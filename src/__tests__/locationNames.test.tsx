import { screen } from '@testing-library/react-native';
import { buildLocation } from '../../test/builders';
import { pressControl, renderApp } from '../../test/renderApp';

describe.each(['{{score}}', '$t(x)', '<b>&"', '🦌'.repeat(40)])(
  'the name %s is unchanged',
  name => {
    const setup = { isPremium: true, locations: [buildLocation({ name })] };

    test('in the header of Today and its label', async () => {
      await renderApp(setup);

      expect(
        screen.getByLabelText(`Switch hunting ground, now ${name},`, {
          exact: false,
        }),
      ).toHaveTextContent(name, { exact: false });
    });

    test('on Detail', async () => {
      await renderApp(setup);

      await pressControl(/^Badger/);

      expect(screen.getByText(`${name} · Sat 9 Oct`)).toBeOnTheScreen();
    });
  },
);
