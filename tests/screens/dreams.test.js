import { openURL } from 'expo-linking';
import { disk } from '../fakes/sqlite';
import { choose, get, launch, namesOf, press, screen, type } from '../support/app';
import { logged } from '../support/logged';
import { openDatabase, storeDream } from '../support/records';

const textsInOrder = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);

async function addDream({ label = '', url }) {
  await launch({ url: '/dreams' });
  await press('Add dream');
  type('Title', 'Aurora');
  await choose('Lifetime');
  await press('Add link');
  type('Label', label);
  type('URL', url);
  await press('Save');
}

test('acceptance 3: a Lifetime dream appears under Lifetime, and its link opens the browser', async () => {
  await addDream({ label: 'Guide', url: 'https://example.org' });
  expect(textsInOrder(/^(Short term|Long term|Lifetime|Aurora)$/)).toEqual([
    'Short term',
    'Long term',
    'Lifetime',
    'Aurora',
  ]);
  await press('Aurora');
  await press('Guide', 'link');
  expect(openURL).toHaveBeenCalledWith('https://example.org');
});

test('a link without a label shows its host, and a failure to open it is shown', async () => {
  await addDream({ url: ' HTTPS://Example.org/Path ' });
  await press('Aurora');
  openURL.mockRejectedValueOnce(new Error('No browser'));
  await press('example.org', 'link');
  expect(openURL).toHaveBeenCalledWith('https://Example.org/Path');
  expect(screen.getByText('Couldn’t open this link.')).toBeVisible();
  expect(logged.take()).toMatch('No browser');
});

test.each(['httpfoo', 'javascript:alert(1)', 'example.org', 'https://'])('%s is refused', async (url) => {
  await addDream({ url });
  expect(screen.getByRole('alert')).toHaveTextContent(/starts with http:\/\/ or https:\/\//);
});

test('the 21st link is refused with the reason', async () => {
  await openDatabase();
  const id = await storeDream('Aurora', { links: Array(20).fill({ label: '', url: 'https://example.org' }) });
  await launch({ url: `/dream/form?id=${id}` });
  await press('Add link');
  expect(screen.getByRole('alert')).toHaveTextContent('A dream can have at most 20 links.');
  expect(screen.getAllByLabelText('URL')).toHaveLength(20);
});

test('a dream is achieved, moved to another horizon, and deleted with its links', async () => {
  await addDream({ url: 'https://example.org' });
  await press('Aurora');
  await press('Achieved', 'switch');
  await press('Edit');
  await choose('Short term');
  await press('Save');
  expect(get('switch', 'Achieved')).toBeChecked();
  expect(screen.getByText('Short term')).toBeVisible();

  await press('Delete Aurora');
  await press('Delete');
  expect(namesOf('button', 'Aurora')).toEqual([]);
  expect(disk.contents().dreamLinks).toEqual([]);
});
