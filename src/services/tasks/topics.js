/** Any change to tasks but the next kind. */
export const TASKS = ['tasks'];

/** A tick that changes nothing outside its own row: no other day, no leftover, and no day of the streak so far. */
export const OWN_ROW = ['taskRow'];

export const TASK_ROWS = [...TASKS, ...OWN_ROW];
