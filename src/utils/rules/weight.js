import { clamp } from '../numbers';

export const GOAL_TYPES = ['lose', 'gain', 'maintain'];

/** Why a target weight disagrees with the goal, if it does. Either weight may be missing. */
export function targetProblem({ goalType, startWeightKg: start, targetWeightKg: target }) {
  if (start === null || target === null) return null;
  if (goalType === 'lose') return target < start ? null : 'targetNotBelow';
  if (goalType === 'gain') return target > start ? null : 'targetNotAbove';
  return target === start ? null : 'targetNotSame';
}

/** Whole percent of the way from the start to the target, for a loss or a gain. */
export function goalPercent({ startWeightKg: start, targetWeightKg: target }, latestKg) {
  if (start === target) return latestKg === target ? 100 : 0;
  const share = (start - latestKg) / (start - target);
  // Rounding must not announce a goal that is not reached.
  return share >= 1 ? 100 : clamp(Math.round(100 * share), 0, 99);
}

export const hasGoalWeights = ({ goalType, startWeightKg, targetWeightKg }) =>
  startWeightKg !== null && (goalType === 'maintain' || targetWeightKg !== null);

export const kgFromStart = ({ startWeightKg }, kg) =>
  (Math.round(kg * 100) - Math.round(startWeightKg * 100)) / 100;
