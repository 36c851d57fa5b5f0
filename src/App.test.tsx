import { screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';

import { createPreferencesStore } from './lib/preferences';
import { press } from './testing/interactions';
import { TestApp } from './testing/testApp';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function setPhoneLanguage(languageCode: string) {
  jest.mocked(useLocales).mockReturnValue([{ languageCode } as Locale]);
}

beforeEach(() => setPhoneLanguage('en'));

describe('App', () => {
  it('is in Bokmål on a Norwegian phone', async () => {
    setPhoneLanguage('nn');

    await new TestApp().launch();

    expect(screen.getByRole('heading', { name: 'Program' })).toBeOnTheScreen();
  });

  it('applies the stored appearance to native views', async () => {
    const app = new TestApp();
    createPreferencesStore(app.adapters.storage).setState({ appearance: 'dark' });

    await app.launch();

    expect(app.adapters.display.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('recovers from a rendering error through Retry', async () => {
    const app = new TestApp();
    app.adapters.DatePicker = () => {
      throw new Error('The picker failed to render.');
    };
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    await app.launchWithStoredState();
    await press(/Date of birth/);
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await press('Retry');

    expect(screen.getByText('How old are you?')).toBeOnTheScreen();
  });
});
