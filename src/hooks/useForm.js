import { useRef, useState } from 'react';
import { clearingFailure, InvalidDraftError, NOT_SAVED, reportFailure } from '../services/failures';
import { keepUnchanged } from '../utils/keepUnchanged';
import useActionLock from './useActionLock';
import useLocale from './useLocale';

const valueAt = (draft, path) => path.split('.').reduce((value, key) => value[key], draft);

const resolve = (value, before) => (typeof value === 'function' ? value(before) : value);

function withValueAt(container, [key, ...rest], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = rest.length > 0 ? withValueAt(container[key], rest, value) : resolve(value, container[key]);
  return copy;
}

const isWithin = (path, parent) => path === parent || path.startsWith(`${parent}.`);

/** A problem goes when its own field changes, or one of the fields that caused it. */
const withoutProblemsOf = (changedPaths, problems) =>
  Object.fromEntries(
    Object.entries(problems).filter(
      ([path, { causes = [] }]) => !changedPaths.some((at) => isWithin(path, at) || causes.includes(at)),
    ),
  );

function describe({ key, values, item }, t) {
  const problem = t(`problems.${key}`, values);
  return item ? t('problems.inItem', { item, problem }) : problem;
}

/** The props of the field at `path`. A refused save asks the first field at fault to take the focus. */
export const fieldProps = ({ change, problems, focusRequest, t }, path, value) => ({
  value,
  onChange: (next) => change({ [path]: next }),
  error: problems[path] && describe(problems[path], t),
  focusRequest: focusRequest?.path === path ? focusRequest : null,
});

/** One draft and its problems. `save(draft)` is a service call; a field's path may be like `links.0.url`. */
export default function useForm(initial, save) {
  const { t } = useLocale();
  const [pristine, setPristine] = useState({ draft: initial, followsSave: false });
  const [draft, setDraft] = useState(initial);
  const [problems, setProblems] = useState({});
  const [focusRequest, setFocusRequest] = useState(null);
  const isFinished = useRef(false);
  const runLocked = useActionLock();
  const isChanged = JSON.stringify(draft) !== JSON.stringify(pristine.draft);

  /** Sets one or more fields, by path: to a value, or to what a function makes of the one they have. */
  function change(values) {
    const paths = Object.keys(values);
    setDraft((before) =>
      paths.reduce((next, path) => withValueAt(next, path.split('.'), values[path]), before),
    );
    setProblems((before) => keepUnchanged(before, withoutProblemsOf(paths, before)));
  }

  function showFailure(error) {
    if (!(error instanceof InvalidDraftError)) return reportFailure(error);
    setProblems(error.problems);
    setFocusRequest({ path: Object.keys(error.problems)[0] });
  }

  /** A draft is saved once, whichever keys and buttons ask for it. */
  function submit(onSaved) {
    if (isFinished.current) return;
    runLocked(() =>
      clearingFailure(save(draft)).then((saved) => {
        if (saved === NOT_SAVED) return;
        isFinished.current = true;
        onSaved(saved);
      }, showFailure),
    );
  }

  /** Gives a saved form a new draft, and puts the focus on the field at `path`, if one is given. */
  function startOver(next, path) {
    isFinished.current = false;
    setPristine({ draft: next, followsSave: true });
    setDraft(next);
    setProblems({});
    setFocusRequest({ path });
  }

  const wiring = { change, problems, focusRequest, t, focus: (path) => setFocusRequest({ path }) };

  return {
    draft,
    field: (path) => fieldProps(wiring, path, valueAt(draft, path)),
    /** What `fieldProps` needs. It stays the same while the person types, so a part that has it need not redraw. */
    wiring,
    change,
    submit,
    startOver,
    isChanged,
    /** Nothing has been entered since `startOver`, so there is nothing to save, and nothing is wrong. */
    isStartedOver: pristine.followsSave && !isChanged,
    /** For a record that is deleted or a draft that is discarded: nothing is left to save or to ask about. */
    finish: () => {
      isFinished.current = true;
    },
    isFinished: () => isFinished.current,
  };
}
