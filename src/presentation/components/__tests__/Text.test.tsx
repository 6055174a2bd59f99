import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { LanguageContext } from '../../hooks/useFormatters';
import { Text } from '../Text';

async function renderInArabic(props) {
  await render(
    <LanguageContext value="ar">
      <Text testID="text" {...props} />
    </LanguageContext>,
  );
  return screen.getByTestId('text').props.children;
}

it('adds a right-to-left mark on Android to Arabic text that starts with a Latin name', async () => {
  const expectedPrefix = Platform.OS === 'android' ? '\u200F' : '';
  expect(await renderInArabic({ children: 'London · قطر' })).toBe(`${expectedPrefix}London · قطر`);
});

it("leaves the user's own text unchanged", async () => {
  expect(await renderInArabic({ children: 'Read الكهف', isUserText: true })).toBe('Read الكهف');
});
