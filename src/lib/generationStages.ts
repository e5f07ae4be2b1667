import type { JobStage } from '@/api/types';

const STAGES: JobStage[] = ['queued', 'generating', 'rendering'];
const ACTIVE_LABELS = [
  'Sending your title and style',
  'Painting the scene',
  'Adding your headline',
];
const COMPLETE_LABELS = ['Got your title and style', 'Painted the scene'];

/** Returns the index of the furthest of `stages`, which come from sources with different delays. */
export function getStepIndex(...stages: JobStage[]): number {
  return Math.max(0, ...stages.map((stage) => STAGES.indexOf(stage)));
}

/** Returns each step's label, in the past tense before `activeIndex`. */
export function getStepLabels(activeIndex: number): string[] {
  return [...COMPLETE_LABELS.slice(0, activeIndex), ...ACTIVE_LABELS.slice(activeIndex)];
}
