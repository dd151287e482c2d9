import { useRef, useState } from 'react';
import { InvalidDraftError, reportFailure } from '../services/failures';
import useLocale from './useLocale';

const valueAt = (draft, path) => path.split('.').reduce((value, key) => value[key], draft);

function withValueAt(container, [key, ...rest], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = rest.length > 0 ? withValueAt(container[key], rest, value) : value;
  return copy;
}

const isWithin = (path, parent) => path === parent || path.startsWith(`${parent}.`);

/** One draft and its problems. `save(draft)` is a service call; a field's path may be like `links.0.url`. */
export default function useForm(initial, save) {
  const { t } = useLocale();
  const [pristine, setPristine] = useState(initial);
  const [draft, setDraft] = useState(initial);
  const [problems, setProblems] = useState({});
  const [focusRequest, setFocusRequest] = useState(null);
  const phase = useRef('editing');

  /** Sets one or more fields, by path. */
  function change(values) {
    const paths = Object.keys(values);
    setDraft((before) =>
      paths.reduce((next, path) => withValueAt(next, path.split('.'), values[path]), before),
    );
    setProblems((before) =>
      Object.fromEntries(Object.entries(before).filter(([path]) => !paths.some((at) => isWithin(path, at)))),
    );
  }

  /** After a save the form stays locked, so a double tap saves once. */
  function submit(onSaved) {
    if (phase.current !== 'editing') return;
    phase.current = 'saving';
    save(draft).then(
      (saved) => {
        phase.current = 'finished';
        onSaved(saved);
      },
      (error) => {
        phase.current = 'editing';
        if (!(error instanceof InvalidDraftError)) return reportFailure(error);
        setProblems(error.problems);
        setFocusRequest({ path: Object.keys(error.problems)[0] });
      },
    );
  }

  /** Unlocks a saved form with a new draft, and puts the focus on the field at `path`, if one is given. */
  function startOver(next, path) {
    phase.current = 'editing';
    setPristine(next);
    setDraft(next);
    setProblems({});
    setFocusRequest({ path });
  }

  /** The props of the field at `path`. A refused save asks the first field at fault to take the focus. */
  const field = (path) => ({
    value: valueAt(draft, path),
    onChange: (value) => change({ [path]: value }),
    error: problems[path] && t(`problems.${problems[path].key}`, problems[path].values),
    focusRequest: focusRequest?.path === path ? focusRequest : null,
  });

  return {
    draft,
    field,
    change,
    submit,
    startOver,
    isChanged: JSON.stringify(draft) !== JSON.stringify(pristine),
    /** For a record that is deleted or a draft that is discarded: nothing is left to save or to ask about. */
    finish: () => {
      phase.current = 'finished';
    },
    isFinished: () => phase.current === 'finished',
  };
}
