import memoizeOne from 'memoize-one';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';
import { useMoment } from '../../store/moment';
import { createKeeper } from '../../utils/keepUnchanged';
import { composeDay } from '../../utils/rules/wholeDay';

/** The live store of the day in view. From one set of replies, a date, its rows and its figures belong together. */
export const DayStore = createContext(null);

const composeOnce = memoizeOne(composeDay);

/** A part of `composeDay`'s result. A tick draws again only the components whose part it changes. */
export default function useDay(select) {
  const time = useMoment((moment) => moment.time);
  const [keep] = useState(createKeeper);
  return useStore(use(DayStore), ({ data }) => data && keep(select(composeOnce(data, time))));
}
