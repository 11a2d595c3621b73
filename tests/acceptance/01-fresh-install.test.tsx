import { screen } from '@testing-library/react-native';
import { renderTestApp } from '../support/render-test-app';

it('shows an empty Server List with an "Add server" prompt', async () => {
  await renderTestApp();

  expect(await screen.findByText('Bring your own music')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add server' })).toBeOnTheScreen();
});

it.each([
  [['es-MX'], 'Añadir servidor'],
  [['fr-FR', 'ca-AD'], 'Afegeix un servidor'],
  [['de-DE'], 'Add server'],
])('follows the system languages %j', async (languageTags, expectedLabel) => {
  await renderTestApp({ languageTags });

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});
