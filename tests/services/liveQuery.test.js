import { act, renderHook } from '@testing-library/react-native';
import useLiveQuery from '../../src/hooks/useLiveQuery';
import { announce } from '../../src/store/changes';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));

/** A query whose nth reading is answered by `answers[n](value)`. */
function slowQuery(topics) {
  const answers = [];
  return Object.assign(() => new Promise((resolve) => answers.push(resolve)), { topics, answers });
}

test('a reply that a later write has overtaken is never shown', async () => {
  const query = slowQuery(['tasks']);
  const { result } = renderHook(() => useLiveQuery(query));
  announce(['tasks']);
  await act(async () => query.answers[0]('stale'));
  expect(result.current.data).toBeUndefined();
  await act(async () => query.answers[1]('fresh'));
  expect(result.current.data).toBe('fresh');
});

test('several queries show together, and only the one that a write concerns is read again', async () => {
  const queries = [slowQuery(['tasks']), slowQuery(['meals'])];
  const [tasks, meals] = queries;
  const { result } = renderHook(() => useLiveQuery(queries));
  await act(async () => tasks.answers[0]({ tasks: 1 }));
  expect(result.current.data).toBeUndefined();
  await act(async () => meals.answers[0]({ meals: 1 }));

  announce(['tasks']);
  await act(async () => tasks.answers[1]({ tasks: 2 }));
  expect([result.current.data, meals.answers.length]).toEqual([{ tasks: 2, meals: 1 }, 1]);
});
