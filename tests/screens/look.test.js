// What uniwind's native runtime makes of the class names.
import { render } from '@testing-library/react-native';
import Card from '../../src/components/common/Card';
import { addTask, choose, get, launch, press, restart, screen, tick } from '../support/app';
import { unstyledClassNames } from '../support/classNames';

test.each([
  ['Light', { body: '#1a1a1a', surface: '#ffffff', muted: '#626666' }],
  ['Dark', { body: '#f0f1f2', surface: '#1c1e22', muted: '#a3a8ae' }],
])('%s applies at once, and again at launch, with Save and + at full strength', async (theme, colors) => {
  await launch();
  await press('Settings');
  await choose(theme);
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: colors.body,
    fontFamily: 'WorkSans_600SemiBold',
    fontSize: 20,
  });

  await restart();
  expect(get('button', 'Add task')).toHaveStyle({ backgroundColor: colors.body, width: 56, height: 56 });
  expect(get('button', 'Settings')).toHaveStyle({ backgroundColor: colors.surface, width: 44, height: 44 });
  await addTask('Call');
  await tick('Call');
  expect(screen.getByText('Call')).toHaveStyle({ color: colors.muted, textDecorationLine: 'line-through' });
  await press('Add task');
  expect(get('button', 'Save')).toHaveStyle({ backgroundColor: colors.body, minHeight: 56 });
  expect(screen.getByText('Save')).toHaveStyle({ color: colors.surface });
});

test('a class that has no native style is noticed', () => {
  render(<Card className="bg-surfase p-4" />);
  expect(unstyledClassNames()).toEqual(['bg-surfase']);
});
