/** SQL that replaces the tasks, meals and sessions with "Task 1" to "Task N", all on one day. */
export const manyTasks = (count, date) => `
  DELETE FROM tasks; DELETE FROM mealPlans; DELETE FROM sportPlans;
  WITH RECURSIVE numbers(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count})
  INSERT INTO tasks (id, title, date, position) SELECT 'task-' || n, 'Task ' || n, '${date}', n FROM numbers;
  UPDATE profile SET lastTaskPosition = ${count};`;
